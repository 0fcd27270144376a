topic: family
title: Сім’я, діти й насильство
offences:
  - id: domestic-violence
    title: 'Домашнє насильство: фізичне (без тілесних ушкоджень), психологічне чи економічне'
    part: 'kupap:173-2#1'
    repeat: 'kupap:173-2#3'
    keywords: [б’є дружину, чоловік б’є, погрози, кривдник, сімейна сварка]
    checked:
      on: '2026-02-22'
      nmMin: 20
      nmMax: 40
      also: або громадські роботи 30–40 годин, або арешт до 10 діб
      decidedBy: [court]
  - id: domestic-violence-child
    title: Домашнє насильство щодо дитини
    part: 'kupap:173-2#2'
    repeat: 'kupap:173-2#3'
    keywords: [б’ють дитину]
    checked:
      on: '2026-02-22'
      nmMin: 30
      nmMax: 60
      also: або громадські роботи 40–50 годин, або арешт на 2–10 діб
      decidedBy: [court]
  - id: domestic-violence-repeat
    title: Домашнє насильство повторно за рік
    part: 'kupap:173-2#3'
    keywords: [кривдник]
    checked:
      on: '2026-02-22'
      nmMin: 60
      nmMax: 80
      also: або громадські роботи 40–60 годин, або арешт на 3–15 діб
      decidedBy: [court]
  - id: barring-order-breach
    title: Невиконання термінового заборонного припису
    part: 'kupap:173-8#2'
    repeat: 'kupap:173-8#3'
    keywords: [ТЗП, кривдник]
    checked:
      on: '2026-02-22'
      nmMin: 20
      nmMax: 30
      also: або громадські роботи 30–40 годин, або арешт до 10 діб
      decidedBy: [court]
  - id: barring-order-address
    title: Кривдник не повідомив поліції місце тимчасового перебування
    part: 'kupap:173-8#1'
    keywords: [заборонний припис, ТЗП]
    checked:
      on: '2026-02-22'
      nmMin: 10
      nmMax: 20
      also: або попередження
      decidedBy: [police]
  - id: systematic-domestic-violence
    title: Систематичне домашнє насильство
    part: 'kk:126-1#1'
    keywords: [кривдник]
    checked:
      on: '2026-02-22'
      nmMin: null
      nmMax: null
      also: громадські роботи 150–240 годин, або пробаційний нагляд чи обмеження волі до 5 років, або позбавлення волі до 2 років
      decidedBy: [court]
  - id: parental-neglect
    title: Невиконання батьківських обов’язків
    part: 'kupap:184#1'
    repeat: 'kupap:184#2'
    keywords: [дитина без нагляду, не ходить до школи, батьки]
    checked:
      on: '2026-02-22'
      nmMin: 50
      nmMax: 100
      also: або попередження
      decidedBy: [court]
  - id: parental-neglect-repeat
    title: Невиконання батьківських обов’язків повторно за рік
    part: 'kupap:184#2'
    keywords: [батьки]
    checked: { on: '2026-02-22', nmMin: 100, nmMax: 300, decidedBy: [court] }
  - id: teenager-offence
    title: 'Правопорушення підлітка 14–16 років: штраф батькам'
    part: 'kupap:184#3'
    keywords: [неповнолітній, дитина за кермом, дитина курить]
    checked: { on: '2026-02-22', nmMin: 50, nmMax: 100, decidedBy: [court] }
  - id: child-criminal-act
    title: 'Діяння з ознаками злочину, вчинене дитиною до віку відповідальності: штраф батькам'
    part: 'kupap:184#4'
    keywords: [малолітній, дитина вкрала]
    checked: { on: '2026-02-22', nmMin: 100, nmMax: 300, decidedBy: [court] }
  - id: contact-decision-breach
    title: Невиконання рішення органу опіки про спілкування з дитиною
    part: 'kupap:184#5'
    repeat: 'kupap:184#6'
    keywords: [не дає бачитися з дитиною]
    checked: { on: '2026-02-22', nmMin: 100, nmMax: 150, decidedBy: [court] }
  - id: unpaid-alimony
    title: Борг з аліментів, більший за платежі за шість місяців
    part: 'kupap:183-1#1'
    repeat: 'kupap:183-1#3'
    keywords: [не платить аліменти]
    checked:
      on: '2026-02-22'
      nmMin: null
      nmMax: null
      also: суспільно корисні роботи 120–240 годин
      decidedBy: [court]
  - id: bullying
    title: Булінг у закладі освіти, вчинений особою від 16 років
    part: 'kupap:173-4#1'
    repeat: 'kupap:173-4#2'
    keywords: [цькування, школа]
    checked:
      on: '2026-02-22'
      nmMin: 50
      nmMax: 100
      also: або громадські роботи 20–40 годин
      decidedBy: [court]
  - id: bullying-by-child
    title: 'Булінг, вчинений дитиною до 16 років: стягнення на батьків'
    part: 'kupap:173-4#3'
    repeat: 'kupap:173-4#4'
    keywords: [цькування, школа]
    checked:
      on: '2026-02-22'
      nmMin: 50
      nmMax: 100
      also: або громадські роботи 20–40 годин
      decidedBy: [court]
  - id: gender-violence
    title: Насильство за ознакою статі
    part: 'kupap:173-6#1'
    repeat: 'kupap:173-6#2'
    checked:
      on: '2026-02-22'
      nmMin: 100
      nmMax: 200
      also: або громадські роботи 20–40 годин, або виправні роботи до 1 місяця
      decidedBy: [court]
  - id: sexual-harassment
    title: Сексуальне домагання
    part: 'kupap:173-7#1'
    repeat: 'kupap:173-7#2'
    keywords: [харасмент]
    checked:
      on: '2026-02-22'
      nmMin: 80
      nmMax: 160
      also: або громадські роботи 20–40 годин, або виправні роботи до 1 місяця
      decidedBy: [court]
