# Whose each bank of questions is. See docs/questions.md.
- id: driving-theory
  file: driving-theory.csv
  topicsFollow: pdr
  title: { uk: Теорія водіння, en: Driving theory }
  owner: { uk: Головний сервісний центр МВС, en: Main Service Centre of the Interior Ministry }
  date: '2025'
  standing: unverified
  note:
    uk: Лише питання без малюнків, усіх категорій. Відповіді взято з відкритих збірок; з офіційним ключем їх не звіряли.
    en: Only the questions without pictures, of all categories. The answers come from public collections and were not compared with the official key.

- id: law-practice
  title: { uk: Право для поліцейських і курсантів, en: Law for officers and cadets }
  owner: { uk: Власні питання застосунку, en: The app’s own questions }
  date: '2027-01-05'
  standing: unofficial
  note:
    uk: Написані мовною моделлю за текстами законів; юрист їх не перевіряв. Кожне посилається на норму, що доводить відповідь.
    en: Written by a language model from the texts of the law, and not reviewed by a lawyer. Each cites the provision that proves its answer.

- id: police-service
  file: police-service-cards.csv
  title: { uk: Службова підготовка поліції, en: Police service training }
  owner: { uk: Приписують Національній поліції, en: Attributed to the National Police }
  date: null
  standing: unverified
  note:
    uk: Переписані мовною моделлю з відкритої копії навчального порталу поліції. Їхню офіційність не підтверджено.
    en: Transcribed by a language model from a public copy of the police training portal. They are not confirmed as official.
