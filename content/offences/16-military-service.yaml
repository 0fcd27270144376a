topic: military-service
title: Військова служба
offences:
  - id: awol-wartime
    title: СЗЧ понад три доби під час воєнного стану або будь-яке в бойовій обстановці
    part: 'kk:407#5'
    keywords: [самовільне залишення частини, самоволка, не повернувся з відпустки]
    checked:
      on: '2026-02-22'
      nmMin: null
      nmMax: null
      also: позбавлення волі на 5–10 років
      decidedBy: [court]
  - id: desertion-wartime
    title: Дезертирство під час воєнного стану чи в бойовій обстановці
    part: 'kk:408#4'
    keywords: [дезертир]
    checked:
      on: '2026-02-22'
      nmMin: null
      nmMax: null
      also: позбавлення волі на 5–12 років
      decidedBy: [court]
  - id: disobedience-wartime
    title: Відмова виконати наказ під час воєнного стану чи в бойовій обстановці
    part: 'kk:402#4'
    keywords: [непокора, відмовник]
    checked:
      on: '2026-02-22'
      nmMin: null
      nmMax: null
      also: позбавлення волі на 5–10 років
      decidedBy: [court]
  - id: drunk-on-duty-wartime
    title: Алкоголь чи наркотики на службі або відмова від огляду в особливий період чи повторно
    part: 'kupap:172-20#3'
    keywords: [п’яний військовий, аватар]
    checked:
      on: '2026-02-22'
      nmMin: 1000
      nmMax: 2000
      also: або гауптвахта на 10–15 діб
      decidedBy: [court]
  - id: short-awol
    title: Самовільне залишення частини до десяти діб, крім строковиків (у воєнний стан понад три доби це злочин)
    part: 'kupap:172-11#3'
    keywords: [СЗЧ, самоволка, запізнення з відпустки]
    checked:
      on: '2026-02-22'
      nmMin: 500
      nmMax: 1000
      also: або гауптвахта до 10 діб
      decidedBy: [court]
  - id: short-awol-conscript
    title: Самовільне залишення частини строковиком до трьох діб
    part: 'kupap:172-11#1'
    repeat: 'kupap:172-11#2'
    keywords: [СЗЧ, самоволка]
    checked:
      on: '2026-02-22'
      nmMin: null
      nmMax: null
      also: гауптвахта до 10 діб
      decidedBy: [court]
  - id: refusing-commander
    title: Відмова виконати законну вимогу командира (відмова виконати наказ — злочин)
    part: 'kupap:172-10#1'
    checked:
      on: '2026-02-22'
      nmMin: 100
      nmMax: 500
      also: або гауптвахта до 10 діб
      decidedBy: [court]
  - id: negligent-service-wartime
    title: Недбале ставлення військової службової особи до служби в особливий період
    part: 'kupap:172-15#2'
    keywords: [недбалість, командир]
    checked:
      on: '2026-02-22'
      nmMin: 1000
      nmMax: 2000
      also: або гауптвахта на 10–15 діб
      decidedBy: [court]
  - id: damaging-military-property
    title: Необережне знищення чи пошкодження військового майна в особливий період
    part: 'kupap:172-12#2'
    keywords: [розбив техніку]
    checked:
      on: '2026-02-22'
      nmMin: 1000
      nmMax: 2000
      also: або гауптвахта на 10–15 діб
      decidedBy: [court]
  - id: weapon-handling-wartime
    title: Порушення правил поводження зі зброєю на службі в особливий період
    part: 'kupap:172-19#2'
    keywords: [випадковий постріл]
    checked:
      on: '2026-02-22'
      nmMin: 1000
      nmMax: 2000
      also: або гауптвахта на 10–15 діб
      decidedBy: [court]
  - id: exceeding-military-authority
    title: Перевищення влади військовою службовою особою в особливий період
    part: 'kupap:172-14#2'
    keywords: [командир]
    checked:
      on: '2026-02-22'
      nmMin: 1000
      nmMax: 2000
      also: або гауптвахта на 10–15 діб
      decidedBy: [court]
  - id: military-inaction
    title: Бездіяльність військової влади в особливий період
    part: 'kupap:172-16#2'
    keywords: [командир]
    checked:
      on: '2026-02-22'
      nmMin: 1000
      nmMax: 2000
      also: або гауптвахта на 10–15 діб
      decidedBy: [court]
  - id: combat-duty-breach
    title: Порушення правил бойового чергування в особливий період
    part: 'kupap:172-17#2'
    checked:
      on: '2026-02-22'
      nmMin: 1000
      nmMax: 2000
      also: або гауптвахта на 10–15 діб
      decidedBy: [court]
  - id: border-duty-breach
    title: Порушення правил несення прикордонної служби в особливий період
    part: 'kupap:172-18#2'
    keywords: [наряд]
    checked:
      on: '2026-02-22'
      nmMin: 1000
      nmMax: 2000
      also: або гауптвахта на 10–15 діб
      decidedBy: [court]
  - id: abusing-military-office
    title: Зловживання владою військовою службовою особою
    part: 'kupap:172-13#1'
    keywords: [командир, службове авто]
    checked:
      on: '2026-02-22'
      nmMin: 100
      nmMax: 1000
      also: або гауптвахта до 10 діб
      decidedBy: [court]
  - id: drunk-on-duty
    title: Алкоголь чи наркотики на службі поза особливим періодом
    part: 'kupap:172-20#1'
    repeat: 'kupap:172-20#3'
    keywords: [мирний час]
    checked:
      on: '2026-02-22'
      nmMin: 100
      nmMax: 500
      also: або гауптвахта до 7 діб
      decidedBy: [court]
