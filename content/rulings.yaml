# Constitutional Court rulings whose note some copies of an act have lost. Each was read in the 2022 edition.
# A ruling applies only to the very words that it was checked against, and only where the page itself does not name it.
- ref: kupap:326
  decision: 10-р/2018
  fingerprint: e022eb0b22
  strikesDown: true
  notice: 'Стаття не діє: Конституційний Суд визнав її неконституційною (рішення № 10-р/2018 від 23.11.2018). Примітку довідника додано за редакцією кодексу 2022 року.'
- ref: kupap:268#1
  decision: 13-рп/2000
  fingerprint: 7166826f87
  strikesDown: false
  notice: 'Обмеження вільного вибору захисника в цій частині не діє: Конституційний Суд визнав його неконституційним (рішення № 13-рп/2000 від 16.11.2000). Примітку довідника додано за редакцією кодексу 2022 року.'
