topic: theft-drugs
title: Крадіжки, наркотики й зброя
offences:
  - id: petty-theft
    title: Дрібна крадіжка чи шахрайство на найменшу суму
    part: 'kupap:51#1'
    repeat: 'kupap:51#3'
    keywords: [вкрав у магазині, супермаркет, викрадення]
    checked:
      on: '2026-02-22'
      nmMin: 50
      nmMax: 100
      also: або громадські роботи 20–30 годин, або арешт до 5 діб
      decidedBy: [court]
  - id: petty-theft-larger
    title: Дрібна крадіжка чи шахрайство на більшу суму, до кримінального порога
    part: 'kupap:51#2'
    repeat: 'kupap:51#3'
    keywords: [вкрав у магазині, викрадення]
    checked:
      on: '2026-02-22'
      nmMin: 100
      nmMax: 300
      also: або громадські роботи 30–40 годин, або виправні роботи до 1 місяця, або арешт на 5–10 діб
      decidedBy: [court]
  - id: petty-theft-repeat
    title: Дрібна крадіжка повторно за рік
    part: 'kupap:51#3'
    repeat: 'kupap:51#4'
    keywords: [викрадення]
    checked:
      on: '2026-02-22'
      nmMin: 300
      nmMax: 600
      also: або громадські роботи 40–60 годин, або виправні роботи 1–2 місяці, або арешт на 10–15 діб
      decidedBy: [court]
  - id: petty-theft-persistent
    title: Дрібна крадіжка після трьох і більше стягнень за рік
    part: 'kupap:51#4'
    keywords: [викрадення]
    checked:
      on: '2026-02-22'
      nmMin: 600
      nmMax: 1000
      also: або арешт на 15 діб
      decidedBy: [court]
  - id: theft-wartime
    title: Крадіжка під час воєнного стану (більша за дрібну) або у великих розмірах
    part: 'kk:185#4'
    keywords: [вкрав]
    checked:
      on: '2026-02-22'
      nmMin: null
      nmMax: null
      also: позбавлення волі на 5–8 років
      decidedBy: [court]
  - id: theft
    title: Крадіжка поза воєнним чи надзвичайним станом
    part: 'kk:185#1'
    repeat: 'kk:185#2'
    keywords: [вкрав]
    checked:
      on: '2026-02-22'
      nmMin: 1000
      nmMax: 3000
      also: або громадські роботи 80–240 годин, або виправні роботи до 2 років, або пробаційний нагляд чи обмеження волі до 5 років
      decidedBy: [court]
  - id: small-drug-possession
    title: Наркотики в невеликому розмірі без мети збуту
    part: 'kupap:44#1'
    keywords: [трава, канабіс, марихуана, закладка, зберігання]
    checked:
      on: '2026-02-22'
      nmMin: 50
      nmMax: 100
      also: або громадські роботи 20–60 годин, або арешт до 15 діб
      decidedBy: [police, court]
  - id: drug-possession
    title: Наркотики без мети збуту в розмірі, більшому за невеликий, але меншому за великий
    part: 'kk:309#1'
    repeat: 'kk:309#2'
    keywords: [трава, канабіс, амфетамін, закладка, зберігання]
    checked:
      on: '2026-02-22'
      nmMin: 1000
      nmMax: 3000
      also: або виправні роботи до 2 років, або пробаційний нагляд чи обмеження волі до 5 років
      decidedBy: [court]
  - id: evading-drug-test
    title: Ухилення хворого на наркоманію від медичного огляду
    part: 'kupap:44-1#1'
    checked: { on: '2026-02-22', nmMin: 10, nmMax: 25, decidedBy: [court] }
  - id: shooting-in-town
    title: Стрільба в населеному пункті чи в невідведеному місці
    part: 'kupap:174#1'
    keywords: [травмат, постріли]
    checked:
      on: '2026-02-22'
      nmMin: 100
      nmMax: 150
      also: з конфіскацією зброї і боєприпасів
      decidedBy: [court]
  - id: weapon-without-permit
    title: 'Мисливська, холодна чи потужна пневматична зброя без дозволу: придбання, зберігання, передача'
    part: 'kupap:190#1'
    repeat: 'kupap:190#2'
    keywords: [рушниця]
    checked:
      on: '2026-02-22'
      nmMin: 7
      nmMax: 10
      also: можлива конфіскація зброї
      decidedBy: [court]
  - id: weapon-storage
    title: Порушення правил зберігання, носіння чи перевезення дозволеної зброї
    part: 'kupap:191#1'
    repeat: 'kupap:191#2'
    keywords: [сейф, рушниця]
    checked:
      on: '2026-02-22'
      nmMin: 7
      nmMax: 10
      also: можливе оплатне вилучення зброї і боєприпасів
      decidedBy: [court]
  - id: weapon-registration
    title: Прострочена реєстрація чи перереєстрація зброї
    part: 'kupap:192#1'
    keywords: [дозвіл на зброю]
    checked:
      on: '2026-02-22'
      nmMin: 5
      nmMax: 7
      also: або попередження
      decidedBy: [police]
  - id: illegal-firearms
    title: Вогнепальна зброя (крім гладкоствольної мисливської), боєприпаси чи вибухівка без дозволу
    part: 'kk:263#1'
    keywords: [граната, патрони, автомат, трофейна]
    checked:
      on: '2026-02-22'
      nmMin: null
      nmMax: null
      also: позбавлення волі на 3–7 років
      decidedBy: [court]
  - id: carrying-cold-weapon
    title: Носіння холодної зброї без дозволу
    part: 'kk:263#2'
    keywords: [ніж, кастет]
    checked:
      on: '2026-02-22'
      nmMin: 1000
      nmMax: 4000
      also: або громадські роботи 120–240 годин, або пробаційний нагляд чи обмеження волі на 2–5 років, або позбавлення волі до 3 років
      decidedBy: [court]
