topic: other-transport
title: Поїзди, човни й літаки
offences:
  - id: smoking-on-train
    title: Куріння в електричці, метро чи в невстановленому місці поїзда
    part: 'kupap:110#2'
    keywords: [тамбур, паління]
    checked:
      on: '2026-02-22'
      nmMin: 5
      nmMax: 20
      also: або попередження
      decidedBy: [police, other]
  - id: smoking-on-bus
    title: Куріння в автобусі, маршрутці, тролейбусі чи трамваї
    part: 'kupap:119#3'
    keywords: [паління]
    checked:
      on: '2026-02-22'
      nmMin: 5
      nmMax: 20
      also: або попередження
      decidedBy: [other]
  - id: damaging-bus
    title: Пошкодження салону чи скла громадського транспорту
    part: 'kupap:119#1'
    keywords: [розбив вікно, автобус, трамвай]
    checked: { on: '2026-02-22', nmMin: 1, nmMax: 3, decidedBy: [police, other] }
  - id: littering-from-bus
    title: Викидання сміття з громадського транспорту
    part: 'kupap:119#2'
    keywords: [автобус, трамвай]
    checked:
      on: '2026-02-22'
      nmMin: 0.5
      nmMax: 1
      also: або попередження
      decidedBy: [police, other]
  - id: walking-on-tracks
    title: Ходіння коліями в невстановленому місці чи викидання сміття з поїзда
    part: 'kupap:109#3'
    keywords: [залізниця, рейки]
    checked:
      on: '2026-02-22'
      nmMin: 2
      nmMax: 10
      also: або попередження
      decidedBy: [police, other]
  - id: train-surfing
    title: Проїзд на даху чи підніжці вагона, посадка на ходу, зупинка поїзда без потреби
    part: 'kupap:109#1'
    keywords: [зачепер, стоп-кран]
    checked: { on: '2026-02-22', nmMin: 7, nmMax: 15, decidedBy: [police, other] }
  - id: damaging-railway
    title: Пошкодження залізничної колії, споруд чи сигналізації
    part: 'kupap:109#2'
    subject: citizens
    checked: { on: '2026-02-22', nmMin: 10, nmMax: 30, decidedBy: [police, other] }
  - id: cattle-on-tracks
    title: Порушення правил проїзду возом, прогону чи випасання худоби біля колій
    part: 'kupap:109#4'
    keywords: [корова]
    subject: citizens
    checked:
      on: '2026-02-22'
      nmMin: 10
      nmMax: 20
      also: або попередження
      decidedBy: [police, other]
  - id: objects-on-tracks
    title: Підкладання предметів на залізничну колію
    part: 'kupap:109#6'
    keywords: [каміння на рейках]
    checked: { on: '2026-02-22', nmMin: 15, nmMax: 40, decidedBy: [police, other] }
  - id: damaging-carriage
    title: Пошкодження обладнання чи скла вагона
    part: 'kupap:110#1'
    keywords: [поїзд, розбив вікно]
    checked: { on: '2026-02-22', nmMin: 10, nmMax: 30, decidedBy: [police, other] }
  - id: small-boat-use
    title: Порушення правил користування човном чи гідроциклом
    part: 'kupap:117#1'
    repeat: 'kupap:117#2'
    keywords: [мале судно, катер]
    checked:
      on: '2026-02-22'
      nmMin: 25
      nmMax: null
      also: або попередження
      decidedBy: [police]
  - id: small-boat-unregistered
    title: Керування незареєстрованим човном чи гідроциклом, без рятувальних засобів або документів
    part: 'kupap:116#1'
    repeat: 'kupap:116#2'
    keywords: [мале судно, катер, жилет]
    checked: { on: '2026-02-22', nmMin: 50, nmMax: null, decidedBy: [other] }
  - id: small-boat-navigation
    title: Перевищення швидкості чи порушення правил маневрування на човні або гідроциклі
    part: 'kupap:116#3'
    repeat: 'kupap:116#4'
    keywords: [мале судно, катер]
    checked: { on: '2026-02-22', nmMin: 100, nmMax: null, decidedBy: [other] }
  - id: small-boat-unlicensed
    title: Керування човном чи гідроциклом без права керування
    part: 'kupap:116#5'
    repeat: 'kupap:116#6'
    keywords: [мале судно, катер]
    checked: { on: '2026-02-22', nmMin: 100, nmMax: null, decidedBy: [other] }
  - id: small-boat-dispatch
    title: Випуск у плавання незареєстрованого малого судна чи допуск судноводія без права керування
    part: 'kupap:116-1#3'
    repeat: 'kupap:116-1#4'
    keywords: [прокат човнів]
    subject: citizens
    checked: { on: '2026-02-22', nmMin: 60, nmMax: null, decidedBy: [other] }
  - id: littering-overboard
    title: Скидання сміття за борт
    part: 'kupap:116-2#4'
    keywords: [човен, судно]
    checked: { on: '2026-02-22', nmMin: 25, nmMax: null, decidedBy: [police, other] }
  - id: evading-boat-registration
    title: Ухилення від реєстрації судна в Судновій книзі
    part: 'kupap:116-3#3'
    keywords: [човен, катер]
    subject: citizens
    checked: { on: '2026-02-22', nmMin: 60, nmMax: null, decidedBy: [other] }
  - id: disobeying-captain
    title: Невиконання законного розпорядження капітана судна
    part: 'kupap:114#1'
    repeat: 'kupap:114#2'
    keywords: [теплохід]
    checked:
      on: '2026-02-22'
      nmMin: 25
      nmMax: null
      also: або попередження
      decidedBy: [other]
  - id: ship-unlicensed
    title: Керування морським чи річковим судном без права керування
    part: 'kupap:114#10'
    repeat: 'kupap:114#11'
    checked: { on: '2026-02-22', nmMin: 150, nmMax: null, decidedBy: [other] }
  - id: damaging-ship
    title: Пошкодження обладнання судна
    part: 'kupap:115#1'
    repeat: 'kupap:115#2'
    checked: { on: '2026-02-22', nmMin: 100, nmMax: null, decidedBy: [other] }
  - id: boat-base-safety
    title: Порушення правил безпечної експлуатації стоянки малих суден
    part: 'kupap:118#1'
    repeat: 'kupap:118#2'
    keywords: [човнова станція]
    checked: { on: '2026-02-22', nmMin: 200, nmMax: null, decidedBy: [other] }
  - id: refusing-ship-inspection
    title: Недопуск перевіряльників на судно внутрішнього плавання
    part: 'kupap:118-1#1'
    keywords: [капітан]
    checked: { on: '2026-02-22', nmMin: 1500, nmMax: null, decidedBy: [other] }
  - id: disobeying-aircraft-commander
    title: Невиконання розпорядження командира літака
    part: 'kupap:112#1'
    keywords: [пасажир]
    checked:
      on: '2026-02-22'
      nmMin: 20
      nmMax: 200
      also: або попередження
      decidedBy: [other]
  - id: entering-airfield
    title: Прохід чи проїзд територією аеродрому без дозволу
    part: 'kupap:111#4'
    keywords: [аеропорт]
    checked: { on: '2026-02-22', nmMin: 60, nmMax: 500, decidedBy: [other] }
  - id: unlawful-flight
    title: Політ із порушенням авіаційних правил
    part: 'kupap:111#5'
    keywords: [літак]
    checked: { on: '2026-02-22', nmMin: 60, nmMax: 500, decidedBy: [other] }
  - id: international-flight-rules
    title: Порушення правил міжнародних польотів
    part: 'kupap:113#1'
    checked: { on: '2026-02-22', nmMin: 60, nmMax: 500, decidedBy: [other] }
  - id: transport-fire-safety
    title: Порушення пожежної безпеки на залізничному чи водному транспорті
    part: 'kupap:120#1'
    subject: citizens
    checked: { on: '2026-02-22', nmMin: 50, nmMax: null, decidedBy: [other] }
