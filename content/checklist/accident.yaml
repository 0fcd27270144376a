# The conditions are asked, and the steps shown, in this order.
- id: unhurt
  kind: condition
  text: { uk: Усі люди цілі й неушкоджені?, en: Is everyone unhurt? }
  refs: ['3720-20:31#2']
- id: two-in-contact
  kind: condition
  text:
    uk: У ДТП лише два транспортні засоби, і вони зіткнулися?
    en: Are only two vehicles involved, and did they collide?
  refs: ['3720-20:31#2']
- id: vehicles-only
  kind: condition
  text:
    uk: Пошкоджено тільки транспортні засоби, а не вантаж, огорожу чи інше майно?
    en: Are only the vehicles damaged, and no load, fence or other property?
  refs: ['3720-20:31#2']
- id: insured
  kind: condition
  text:
    uk: На обидва є чинна автоцивілка?
    en: Do both have valid compulsory liability insurance?
  refs: ['3720-20:31#2']
- id: sober
  kind: condition
  text:
    uk: Обидва водії без ознак сп’яніння та дії ліків, що знижують увагу?
    en: Are both drivers free of signs of intoxication, and of medicines that dull attention?
  refs: ['3720-20:31#2']
- id: agreed
  kind: condition
  text: { uk: 'Водії згодні щодо того, як усе сталося?', en: Do the drivers agree on how it happened? }
  refs: ['3720-20:31#2']

- id: stop
  kind: step
  route: start
  text: { uk: Зупиніться й залишайтеся на місці, en: Stop and stay at the scene }
  detail:
    uk: Не переставляйте авто й не чіпайте предметів, пов’язаних із пригодою.
    en: Do not move the vehicle or anything connected with the accident.
  refs: ['pdr:2.10']
- id: warn
  kind: step
  route: start
  text: { uk: Увімкніть аварійку й виставте знак, en: Switch on the hazard lights and set out the triangle }
  detail:
    uk: Не ближче 20 м до авто в населеному пункті та 40 м поза ним.
    en: At least 20 m from the vehicle in a built-up area, and 40 m outside one.
  refs: ['pdr:9.9', 'pdr:9.10']
- id: aid
  kind: step
  route: start
  unless: unhurt
  phone: '103'
  text:
    uk: Якщо є потерпілі, допоможіть їм і викличте швидку
    en: If anyone is hurt, give first aid and call an ambulance
  detail:
    uk: >-
      Не можете самі — просіть присутніх відправити їх до лікарні. Своїм авто везіть лише тоді, коли інакше ніяк:
      спершу зафіксуйте сліди й положення авто, у лікарні назвіть себе та номер авто, потім поверніться.
    en: >-
      If you cannot, ask those present to get them to a hospital. Drive them yourself only as a last resort: first
      record the traces and where the vehicle stood, give your name and plate at the hospital, then come back.
  refs: ['pdr:2.10']

- id: call-police
  kind: step
  route: police
  phone: '102'
  text: { uk: Повідомте поліцію та дочекайтеся її, en: Call the police and wait for them }
  detail:
    uk: >-
      За залишення місця ДТП карають окремо. Самим доїхати до поліції можна, лише коли немає потерпілих і шкоди третім
      особам, авто можуть безпечно рухатися, а водії згодні щодо обставин і підписали схему.
    en: >-
      Leaving the scene is an offence of its own. You may drive to the police yourselves only if nobody is hurt, no third
      party has suffered damage, the vehicles are safe to drive, and the drivers agree and have signed a sketch.
  refs: ['pdr:2.10', 'pdr:2.11', 'kupap:122-4']
- id: traces
  kind: step
  route: police
  text: { uk: Збережіть сліди та запишіть очевидців, en: Protect the traces and note the witnesses }
  detail:
    uk: Огородіть сліди, організуйте об’їзд, запишіть прізвища й адреси тих, хто бачив пригоду.
    en: Fence off the traces, guide traffic around them, and take the names and addresses of those who saw it.
  refs: ['pdr:2.10']
- id: stay-sober
  kind: step
  route: police
  text: { uk: Не вживайте алкоголю до медичного огляду, en: Drink no alcohol before the medical examination }
  detail:
    uk: Так само наркотиків і ліків на їх основі чи на спирту, крім призначених медиком і тих, що входять до аптечки.
    en: Nor take drugs, or medicines based on either, unless a medic prescribes them or they belong to the approved first-aid kit.
  refs: ['pdr:2.10']

- id: exchange
  kind: step
  route: end
  text: { uk: Обміняйтеся даними з іншими учасниками, en: Exchange details with the others involved }
  detail:
    uk: Повне ім’я, місце проживання, назва й адреса страховика, дані чинного поліса.
    en: Full name, home address, the insurer’s name and address, and the details of the policy.
  refs: ['3720-20:31#1']

- id: fill-in
  kind: step
  route: report
  text: { uk: Разом заповніть європротокол, en: Fill in the European report together }
  detail:
    uk: >-
      На папері або електронно, за формою та інструкцією МТСБУ. Порада: спершу сфотографуйте положення авто, номери й
      пошкодження. Національний банк може обмежувати виплату за європротоколом: якщо шкода велика, спитайте страховика.
    en: >-
      On paper or online, on the form of the Motor Insurance Bureau (МТСБУ) and by its instructions. A tip: photograph
      the vehicles’ positions, plates and damage first. The National Bank may cap a payment made on such a report, so ask
      the insurer if the damage is large.
  refs: ['3720-20:31#2']
- id: leave
  kind: step
  route: report
  text: { uk: Лише тепер можна їхати, en: Only now may you drive away }
  detail:
    uk: Коли європротокол складено, повідомляти поліцію не потрібно.
    en: Once the report is complete, the police need not be told.
  refs: ['3720-20:31#2', 'pdr:2.11']

- id: no-repairs
  kind: step
  route: end
  text: { uk: Не ремонтуйте авто до огляду страховиком, en: Make no repairs until the insurer has inspected the vehicle }
  detail:
    uk: На огляд він має 10 робочих днів від повідомлення. Якщо не оглянув не з вашої вини, можна ремонтувати.
    en: It has 10 working days from being told. If it misses them through no fault of yours, you may repair.
  refs: ['3720-20:31#4']
- id: claim
  kind: step
  route: end
  text: { uk: 'Якщо шкоду завдано вам, підготуйте заяву про виплату', en: 'If the loss is yours, prepare a claim' }
  detail:
    uk: Її подають протягом року від ДТП за шкоду майну та трьох років за шкоду життю чи здоров’ю.
    en: It is due within a year of the accident for property, and within three years for life or health.
  refs: ['3720-20:32#1']
- id: tell-insurer
  kind: step
  route: end
  workingDays: 3
  text: { uk: Повідомте свого страховика за три робочі дні, en: Tell your insurer within three working days }
  detail:
    uk: >-
      Це обов’язок кожного водія, навіть невинного. Вкажіть, де авто й пошкоджене майно, свій телефон, поштову та
      електронну адресу. Поважну причину запізнення треба підтвердити документами. Якщо винуватець без поліса або
      невідомий, повідомте й Моторне бюро (МТСБУ).
    en: >-
      Every driver must, at fault or not. Say where the vehicle and the damaged property are, and give your phone, postal
      address and email. A good reason for being late must be shown by documents. If the driver at fault is uninsured or
      unknown, tell the Motor Insurance Bureau (МТСБУ) too.
  refs: ['3720-20:31#1', '3720-20:43#1']
