topic: trade
title: Торгівля, алкоголь і тютюн
offences:
  - id: alcohol-sale-rules
    title: Продаж алкоголю чи сигарет неповнолітнім, у заборонений час або в забороненому місці
    part: 'kupap:156#2'
    keywords: [продав пиво дитині, вночі, поштучно, вейп]
    checked: { on: '2026-02-22', nmMin: 400, nmMax: 800, decidedBy: [other] }
  - id: unstamped-alcohol
    title: Торгівля алкоголем чи тютюном без акцизних марок
    part: 'kupap:156#1'
    repeat: 'kupap:156#4'
    keywords: [безакцизні сигарети]
    checked:
      on: '2026-02-22'
      nmMin: 200
      nmMax: 600
      also: з конфіскацією товару й виручки
      decidedBy: [court]
  - id: alcohol-street-sale
    title: Торгівля алкоголем чи сигаретами з рук або з лотків
    part: 'kupap:156#3'
    repeat: 'kupap:156#4'
    checked:
      on: '2026-02-22'
      nmMin: 400
      nmMax: 800
      also: з конфіскацією товару й виручки
      decidedBy: [court]
  - id: street-trading
    title: Торгівля з рук у місті в невстановленому місці, крім промислових товарів
    part: 'kupap:160#1'
    keywords: [стихійна торгівля, ринок]
    checked:
      on: '2026-02-22'
      nmMin: 1
      nmMax: 7
      also: можлива конфіскація товару
      decidedBy: [court]
  - id: moonshine
    title: Виготовлення чи зберігання самогону або апарата без мети збуту
    part: 'kupap:176#1'
    keywords: [самогоноваріння]
    checked: { on: '2026-02-22', nmMin: 3, nmMax: 10, decidedBy: [police] }
  - id: buying-moonshine
    title: Придбання самогону
    part: 'kupap:177#1'
    checked: { on: '2026-02-22', nmMin: 1, nmMax: 5, decidedBy: [police] }
