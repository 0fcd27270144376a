# Printed words that their act's final provisions bring into effect only later.
# A notice is shown only while the deferring paragraph has the words that it was checked against.
- ref: 3720-20:14#2
  by: 3720-20:final
  clause: 'd032737b23'
  see: '5. До введення в дію'
  notice: 'Суми в євро з частини 2 запрацюють лише через п’ять років після вступу України до ЄС. До того діють [суми в гривнях із пункту 5 прикінцевих положень]. Це примітка довідника.'
- ref: 3720-20:23#1
  by: 3720-20:final
  clause: 'bec4cadc37'
  see: 'абзацу другого частини першої'
  notice: 'Другий абзац частини 1 за [прикінцевими положеннями] діє лише з 1 січня 2028 року. Це примітка довідника.'
