# The order is not among the pack's acts, so the build cannot tell when it is amended: check `url` against `edition`.
name:
  uk: Наказ МВС № 90 від 09.02.2016
  en: Interior ministry order 90 of 09.02.2016
edition: '2026-06-05'
url: https://zakon.rada.gov.ua/go/z0306-16
basis: '580-19:50'

exercises:
  pullups:
    name: { uk: Підтягування, en: Pull-ups }
    how:
      uk: Хватом зверху, підборіддя вище перекладини, з фіксацією вгорі та внизу.
      en: Overhand grip, chin above the bar, with a pause at the top and the bottom.
    unit: reps
  strength:
    name: { uk: Комплексна силова вправа, en: Combined strength }
    how:
      uk: 30 с піднімань тулуба, потім 30 с віджимань. Рахують суму правильних повторень.
      en: 30 s of sit-ups, then 30 s of push-ups. Correct repetitions are added up.
    unit: reps
  run100:
    name: { uk: Біг 100 м, en: 100 m run }
    how: { uk: Час до десятої частки секунди., en: Timed to a tenth of a second. }
    unit: s
    inFrost: shuttle
  shuttle:
    name: { uk: Човниковий біг 10 × 10 м, en: 10 × 10 m shuttle run }
    how:
      uk: Замість бігу на 100 м. За лінію забігають обома ногами й торкаються майданчика рукою.
      en: Instead of the 100 m. Cross each line with both feet and touch the ground with a hand.
    unit: s
  run1000:
    name: { uk: Біг 1000 м, en: 1000 m run }
    how: &long-run
      uk: Остання вправа. Можна переходити на ходьбу.
      en: The last exercise. Walking is allowed.
    unit: min.s
    frostSeconds: 10
  run3000:
    name: { uk: Біг 3000 м, en: 3000 m run }
    how: *long-run
    unit: min.s
    frostSeconds: 30

categories:
  - id: university
    name: { uk: Навчання у ЗВО МВС, en: Ministry university }
    annex: 1
    hasPassMark: false
    rule:
      uk: Наказ дає оцінки за вправи, але не прохідний бал. Умови вступу дізнайтеся у приймальній комісії.
      en: The order grades each exercise but sets no pass mark for admission. Ask the admissions board.
    exercises: [strength, run100, run1000]
  - id: service
    name: { uk: Служба в поліції, en: Police service }
    annex: 2
    hasPassMark: true
    rule:
      uk: Потрібно щонайменше «задовільно» в кожній вправі (розділ I, пункт 4).
      en: At least “satisfactory” is needed in every exercise (section I, point 4).
    exercises: [strength, run100, run1000]
  - id: special
    name: { uk: Поліція особливого призначення, en: Special-purpose unit }
    annex: 2
    hasPassMark: true
    rule:
      uk: Потрібно щонайменше «задовільно» в кожній вправі (розділ I, пункт 4). Не стосується вибухотехнічної служби (розділ II, пункт 9).
      en: At least “satisfactory” is needed in every exercise (section I, point 4). Not for the explosives service (section II, point 9).
    exercises: [pullups, strength, run100, run3000]

notes:
  - uk: До тестування допускають після медичної комісії (розділ II, пункт 4).
    en: The medical board comes before the test (section II, point 4).
  - uk: На кожну вправу є одна спроба. Усе складають за день, крім вступників до ЗВО (розділ II, пункт 16).
    en: Each exercise has one attempt. All are taken in a day, except by university candidates (section II, point 16).
  - uk: Сильні опади, мороз нижче −10 °C і спека понад +30 °C для тестування не підходять (розділ II, пункт 7).
    en: Heavy rain or snow, and temperatures below −10 or above +30 °C, are unfit for testing (section II, point 7).
  - uk: Кандидатів на службу, названих в абзаці другому частини першої статті 50 Закону «Про Національну поліцію», від перевірки звільнено (розділ I, пункт 5).
    en: Candidates for service who are named in article 50, part 1, paragraph 2 of the National Police law are exempt (section I, point 5).
