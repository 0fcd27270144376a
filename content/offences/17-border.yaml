topic: border
title: Кордон
offences:
  - id: illegal-border-crossing
    title: Незаконний перетин кордону або його спроба
    part: 'kupap:204-1#1'
    repeat: 'kupap:204-1#2'
    keywords: [Тиса, поза пунктом пропуску, втеча за кордон]
    checked:
      on: '2026-02-22'
      nmMin: 200
      nmMax: 500
      also: або арешт до 15 діб, з конфіскацією знарядь і засобів порушення
      decidedBy: [court]
  - id: illegal-border-crossing-group
    title: Незаконний перетин кордону групою або повторно за рік
    part: 'kupap:204-1#2'
    checked:
      on: '2026-02-22'
      nmMin: 500
      nmMax: 800
      also: або арешт на 10–15 діб, з конфіскацією знарядь і засобів порушення
      decidedBy: [court]
  - id: border-regime
    title: Порушення прикордонного режиму чи режиму в пункті пропуску
    part: 'kupap:202#1'
    rules: ['pdr:2.4-3']
    signs: ['sign:5.84', 'sign:5.86']
    repeat: 'kupap:202#2'
    keywords: [прикордонна смуга, зона]
    subject: citizens
    checked: { on: '2026-02-22', nmMin: 50, nmMax: 100, decidedBy: [other] }
  - id: disobeying-border-guard
    title: Злісна непокора прикордоннику
    part: 'kupap:185-10#1'
    repeat: 'kupap:185-10#2'
    keywords: [ДПСУ]
    checked:
      on: '2026-02-22'
      nmMin: 50
      nmMax: 100
      also: або виправні роботи 1–2 місяці, або арешт до 15 діб
      decidedBy: [court]
  - id: occupied-territory-entry
    title: Порушення порядку в’їзду на окуповану територію чи виїзду з неї
    part: 'kupap:204-2#1'
    repeat: 'kupap:204-2#2'
    keywords: [ТОТ]
    checked: { on: '2026-02-22', nmMin: 100, nmMax: 300, decidedBy: [other] }
  - id: foreigner-overstay
    title: Іноземець перевищив строк перебування до 30 днів
    part: 'kupap:203#1'
    repeat: 'kupap:203#3'
    keywords: [міграційна]
    checked: { on: '2026-02-22', nmMin: 100, nmMax: 200, decidedBy: [other] }
  - id: foreigner-long-overstay
    title: Іноземець перевищив строк понад 30 днів або живе без документів
    part: 'kupap:203#2'
    repeat: 'kupap:203#3'
    keywords: [посвідка]
    checked: { on: '2026-02-22', nmMin: 200, nmMax: 300, decidedBy: [other] }
  - id: people-smuggling
    title: Незаконне переправлення людини через кордон без корисливого мотиву, змови чи інших обтяжувальних ознак
    part: 'kk:332#1'
    repeat: 'kk:332#2'
    keywords: [переправник]
    checked:
      on: '2026-02-22'
      nmMin: null
      nmMax: null
      also: позбавлення волі на 3–5 років
      decidedBy: [court]
