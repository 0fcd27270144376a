topic: military-registration
title: Військовий облік і мобілізація
offences:
  - id: ignoring-summons
    title: Неявка за повісткою без поважних причин в особливий період (воєнний стан)
    part: 'kupap:210-1#3'
    keywords: [ТЦК, військкомат, повістка, не прийшов, розшук, мобілізація]
    subject: citizens
    checked: { on: '2026-02-22', nmMin: 1000, nmMax: 1500, decidedBy: [other] }
  - id: refusing-medical-board
    title: Відмова від військово-лікарської комісії в особливий період
    part: 'kupap:210-1#3'
    keywords: [ВЛК, медкомісія, ТЦК]
    subject: citizens
    checked: { on: '2026-02-22', nmMin: 1000, nmMax: 1500, decidedBy: [other] }
  - id: no-military-document
    title: Немає при собі військово-облікового документа під час мобілізації
    part: 'kupap:210-1#3'
    keywords: [військовий квиток, Резерв+, приписне, ТЦК]
    subject: citizens
    checked: { on: '2026-02-22', nmMin: 1000, nmMax: 1500, decidedBy: [other] }
  - id: military-registration-wartime
    title: Порушення правил військового обліку в особливий період (воєнний стан)
    part: 'kupap:210#3'
    keywords: [не оновив дані, не став на облік, ТЦК, військкомат, Резерв+, зміна адреси]
    checked: { on: '2026-02-22', nmMin: 1000, nmMax: 1500, decidedBy: [other] }
  - id: mobilisation-breach-official
    title: Порушення законодавства про мобілізацію посадовою особою в особливий період
    part: 'kupap:210-1#3'
    keywords: [роботодавець, облік на підприємстві, ТЦК]
    subject: officials
    checked: { on: '2026-02-22', nmMin: 2000, nmMax: 3500, decidedBy: [other] }
  - id: military-document-lost-wartime
    title: Зіпсуття чи втрата військово-облікового документа в особливий період або повторно
    part: 'kupap:211#2'
    keywords: [загубив військовий квиток, приписне]
    checked: { on: '2026-02-22', nmMin: 50, nmMax: 100, decidedBy: [other] }
  - id: military-registration
    title: Порушення правил військового обліку поза особливим періодом
    part: 'kupap:210#1'
    repeat: 'kupap:210#2'
    keywords: [мирний час]
    checked: { on: '2026-02-22', nmMin: 200, nmMax: 300, decidedBy: [other] }
  - id: military-registration-repeat
    title: Порушення правил військового обліку повторно за рік, поза особливим періодом
    part: 'kupap:210#2'
    keywords: [мирний час]
    checked: { on: '2026-02-22', nmMin: 300, nmMax: 500, decidedBy: [other] }
  - id: defence-law-breach
    title: Порушення законодавства про оборону й мобілізацію поза особливим періодом
    part: 'kupap:210-1#1'
    repeat: 'kupap:210-1#2'
    keywords: [мирний час]
    subject: citizens
    checked: { on: '2026-02-22', nmMin: 300, nmMax: 500, decidedBy: [other] }
  - id: defence-law-breach-repeat
    title: Порушення законодавства про оборону й мобілізацію повторно за рік, поза особливим періодом
    part: 'kupap:210-1#2'
    keywords: [мирний час]
    subject: citizens
    checked: { on: '2026-02-22', nmMin: 500, nmMax: 700, decidedBy: [other] }
  - id: military-document-lost
    title: Зіпсуття чи втрата військово-облікового документа поза особливим періодом
    part: 'kupap:211#1'
    repeat: 'kupap:211#2'
    keywords: [мирний час]
    checked: { on: '2026-02-22', nmMin: 30, nmMax: 50, decidedBy: [other] }
  - id: evading-mobilisation
    title: Ухилення від призову під час мобілізації
    part: 'kk:336#1'
    keywords: [ухилянт, бойова повістка]
    checked:
      on: '2026-02-22'
      nmMin: null
      nmMax: null
      also: позбавлення волі на 3–5 років
      decidedBy: [court]
  - id: evading-registration
    title: Ухилення від військового обліку після попередження керівника ТЦК
    part: 'kk:337#1'
    keywords: [ухилянт]
    checked:
      on: '2026-02-22'
      nmMin: 300
      nmMax: 500
      also: або виправні роботи до 1 року
      decidedBy: [court]
  - id: evading-training
    title: Ухилення від навчальних чи спеціальних зборів
    part: 'kk:337#2'
    keywords: [резервіст]
    checked:
      on: '2026-02-22'
      nmMin: 500
      nmMax: 700
      also: або виправні роботи до 2 років
      decidedBy: [court]
