topic: public-order
title: Громадський порядок
offences:
  - id: petty-hooliganism
    title: 'Дрібне хуліганство: лайка в громадському місці, чіпляння до людей'
    part: 'kupap:173#1'
    keywords: [мат, матюки, нецензурна лайка, дебош]
    checked:
      on: '2026-02-22'
      nmMin: 3
      nmMax: 7
      also: або громадські роботи 40–60 годин, або виправні роботи 1–2 місяці, або арешт до 15 діб
      decidedBy: [court]
  - id: drinking-in-public
    title: Розпивання пива чи алкоголю в забороненому місці
    part: 'kupap:178#1'
    repeat: 'kupap:178#2'
    keywords: [пиво на вулиці, пив у парку]
    checked:
      on: '2026-02-22'
      nmMin: 1
      nmMax: 5
      also: або попередження
      decidedBy: [police]
  - id: drunk-in-public
    title: Поява в громадському місці п’яним, що ображає гідність і мораль
    part: 'kupap:178#1'
    repeat: 'kupap:178#2'
    keywords: [нетверезий на вулиці]
    checked:
      on: '2026-02-22'
      nmMin: 1
      nmMax: 5
      also: або попередження
      decidedBy: [police]
  - id: drinking-in-public-second
    title: Розпивання алкоголю чи поява п’яним повторно за рік
    part: 'kupap:178#2'
    repeat: 'kupap:178#3'
    keywords: [пиво на вулиці]
    checked: { on: '2026-02-22', nmMin: 3, nmMax: 7, decidedBy: [police] }
  - id: drinking-in-public-third
    title: Розпивання алкоголю чи поява п’яним після двох стягнень за рік
    part: 'kupap:178#3'
    keywords: [втретє]
    checked:
      on: '2026-02-22'
      nmMin: 10
      nmMax: 20
      also: або громадські роботи 40–60 годин, або виправні роботи 1–2 місяці, або арешт до 15 діб
      decidedBy: [court]
  - id: smoking-where-banned
    title: Куріння в забороненому місці
    part: 'kupap:175-1#1'
    repeat: 'kupap:175-1#2'
    keywords: [паління, курив, сигарета, на зупинці, у під’їзді]
    checked:
      on: '2026-02-22'
      nmMin: 3
      nmMax: 10
      also: або попередження
      decidedBy: [police, other]
  - id: smoking-where-banned-repeat
    title: Куріння в забороненому місці повторно за рік
    part: 'kupap:175-1#2'
    keywords: [паління]
    checked: { on: '2026-02-22', nmMin: 10, nmMax: 20, decidedBy: [police, other] }
  - id: disobeying-police
    title: Злісна непокора законній вимозі поліцейського
    part: 'kupap:185#1'
    keywords: [не підкорився, не виконав вимогу]
    checked:
      on: '2026-02-22'
      nmMin: 8
      nmMax: 15
      also: або громадські роботи 40–60 годин, або виправні роботи 1–2 місяці, або арешт до 15 діб
      decidedBy: [court]
  - id: noise
    title: Порушення тиші
    part: 'kupap:182#1'
    repeat: 'kupap:182#2'
    keywords: [шум, сусіди, гучна музика, вночі, ремонт, феєрверк]
    subject: citizens
    checked:
      on: '2026-02-22'
      nmMin: 5
      nmMax: 15
      also: або попередження
      decidedBy: [police, other]
  - id: noise-repeat
    title: Порушення тиші повторно за рік
    part: 'kupap:182#2'
    keywords: [шум, сусіди]
    subject: citizens
    checked:
      on: '2026-02-22'
      nmMin: 15
      nmMax: 30
      also: можлива конфіскація апаратури чи піротехніки
      decidedBy: [court]
  - id: false-call
    title: Завідомо неправдивий виклик поліції, швидкої чи рятувальників
    part: 'kupap:183#1'
    keywords: [хибний виклик, '102', '112']
    checked: { on: '2026-02-22', nmMin: 50, nmMax: 200, decidedBy: [police, other] }
  - id: amenity-rules
    title: Порушення правил благоустрою
    part: 'kupap:152#1'
    keywords: [сміття, смітив, графіті]
    subject: citizens
    checked: { on: '2026-02-22', nmMin: 20, nmMax: 80, decidedBy: [other] }
  - id: dog-keeping
    title: Вигул собаки з порушенням правил, неприбирання за твариною
    part: 'kupap:154#1'
    repeat: 'kupap:154#2'
    keywords: [без повідка, намордник, пес, кіт]
    subject: citizens
    checked:
      on: '2026-02-22'
      nmMin: 10
      nmMax: 20
      also: або попередження
      decidedBy: [other]
  - id: dog-keeping-repeat
    title: Порушення правил утримання собак і котів повторно за рік
    part: 'kupap:154#2'
    keywords: [намордник]
    subject: citizens
    checked: { on: '2026-02-22', nmMin: 20, nmMax: 30, decidedBy: [court] }
  - id: animal-cruelty
    title: Жорстоке поводження з твариною без тілесних ушкоджень або залишення її напризволяще
    part: 'kupap:89#1'
    repeat: 'kupap:89#2'
    keywords: [знущання, викинув собаку]
    checked:
      on: '2026-02-22'
      nmMin: 200
      nmMax: 300
      also: з конфіскацією тварини, якщо у власника їй загрожує небезпека
      decidedBy: [police, court, other]
  - id: burning-vegetation
    title: Випалювання трави, стерні чи опалого листя поза заповідними територіями
    part: 'kupap:77-1#1'
    keywords: [палити листя, сухостій, підпал трави]
    subject: citizens
    checked: { on: '2026-02-22', nmMin: 180, nmMax: 360, decidedBy: [other] }
  - id: fire-safety
    title: Порушення вимог пожежної безпеки
    part: 'kupap:175#1'
    keywords: [ДСНС]
    subject: citizens
    checked: { on: '2026-02-22', nmMin: 100, nmMax: 200, decidedBy: [other] }
  - id: shelter-access
    title: Не забезпечено доступ до укриття
    part: 'kupap:175-3#1'
    repeat: 'kupap:175-3#3'
    keywords: [зачинене укриття, бомбосховище, тривога]
    checked: { on: '2026-02-22', nmMin: 100, nmMax: 200, decidedBy: [police] }
  - id: gambling
    title: Участь у недозволених азартних іграх
    part: 'kupap:181#1'
    repeat: 'kupap:181#2'
    keywords: [карти на гроші]
    checked:
      on: '2026-02-22'
      nmMin: 3
      nmMax: 7
      also: або попередження; можлива конфіскація приладдя і ставок
      decidedBy: [court]
  - id: prostitution
    title: Заняття проституцією
    part: 'kupap:181-1#1'
    repeat: 'kupap:181-1#2'
    checked:
      on: '2026-02-22'
      nmMin: 5
      nmMax: 10
      also: або попередження
      decidedBy: [police, other]
  - id: false-rumours
    title: Поширення неправдивих чуток, що можуть викликати паніку
    part: 'kupap:173-1#1'
    keywords: [фейк]
    checked:
      on: '2026-02-22'
      nmMin: 10
      nmMax: 15
      also: або виправні роботи до 1 місяця
      decidedBy: [court]
  - id: inciting-disobedience
    title: Публічні заклики не виконувати вимоги поліцейського, що порушили порядок
    part: 'kupap:185-7#1'
    checked:
      on: '2026-02-22'
      nmMin: 10
      nmMax: 20
      also: або виправні роботи 1–2 місяці
      decidedBy: [court]
  - id: police-insignia
    title: Незаконне використання ознак належності до поліції, СБУ, ДБР, НАБУ чи БЕБ
    part: 'kupap:184-3#1'
    repeat: 'kupap:184-3#3'
    keywords: [форма, шеврон, напис поліція]
    checked: { on: '2026-02-22', nmMin: 1000, nmMax: 2000, decidedBy: [court] }
  - id: supervision-breach
    title: Порушення правил адміністративного нагляду
    part: 'kupap:187#1'
    repeat: 'kupap:187#2'
    keywords: [піднаглядний]
    checked: { on: '2026-02-22', nmMin: 3, nmMax: 10, decidedBy: [court] }
  - id: self-help
    title: Самоуправство без істотної шкоди
    part: 'kupap:186#1'
    subject: citizens
    checked:
      on: '2026-02-22'
      nmMin: 3
      nmMax: 5
      also: або попередження
      decidedBy: [other]
  - id: no-passport
    title: Проживання без паспорта чи без реєстрації місця проживання
    part: 'kupap:197#1'
    repeat: 'kupap:197#2'
    keywords: [прописка, недійсний паспорт]
    checked:
      on: '2026-02-22'
      nmMin: null
      nmMax: null
      also: лише попередження
      decidedBy: [other]
  - id: passport-lost
    title: Умисне зіпсуття паспорта чи втрата через недбалість
    part: 'kupap:198#1'
    keywords: [загубив паспорт]
    checked:
      on: '2026-02-22'
      nmMin: 1
      nmMax: 3
      also: або попередження
      decidedBy: [other]
  - id: hooliganism
    title: Хуліганство з особливою зухвалістю чи винятковим цинізмом
    part: 'kk:296#1'
    keywords: [бійка]
    checked:
      on: '2026-02-22'
      nmMin: 1000
      nmMax: 2000
      also: або пробаційний нагляд чи обмеження волі до 5 років
      decidedBy: [court]
  - id: resisting-police
    title: Опір поліцейському чи іншому правоохоронцю
    part: 'kk:342#2'
    keywords: [опір при затриманні]
    checked:
      on: '2026-02-22'
      nmMin: 1000
      nmMax: 4000
      also: або пробаційний нагляд чи обмеження волі до 4 років, або позбавлення волі до 2 років
      decidedBy: [court]
  - id: assaulting-police
    title: Побої, легкі чи середньої тяжкості ушкодження правоохоронцю
    part: 'kk:345#2'
    keywords: [вдарив поліцейського, напад]
    checked:
      on: '2026-02-22'
      nmMin: null
      nmMax: null
      also: обмеження чи позбавлення волі до 5 років
      decidedBy: [court]
