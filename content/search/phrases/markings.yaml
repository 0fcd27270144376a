marking:1.1:
  weight: 4
  phrases: [суцільна лінія, одна суцільна, чи можна перетинати суцільну, об'їхати перешкоду через суцільну, обігнати трактор через суцільну]
marking:1.2:
  weight: 2
  phrases: [суцільна біля узбіччя, лінія краю дороги чи можна перетнути]
marking:1.3:
  weight: 4
  phrases: [подвійна суцільна, дві суцільні лінії, подвійна осьова]
marking:1.4:
  weight: 3
  phrases: [жовта суцільна біля бордюру, жовтий бордюр]
marking:1.5:
  weight: 2
  phrases: [переривчаста лінія, пунктир на дорозі]
marking:1.6:
  weight: 1
  phrases: [довгі штрихи перед суцільною]
marking:1.7:
  weight: 1
  phrases: [пунктир на перехресті]
marking:1.8:
  weight: 1
  phrases: [широкий пунктир смуги розгону]
marking:1.9:
  weight: 1
  phrases: [подвійна переривчаста, розмітка реверсу]
marking:1.10.1:
  weight: 2
  phrases: [жовта переривчаста біля бордюру]
marking:1.10.3:
  weight: 3
  phrases: [вафельниця, жовта сітка на перехресті, вафельна розмітка]
marking:1.11:
  weight: 2
  phrases: [суцільна з переривчастою, з якого боку можна перетнути подвійну лінію]
marking:1.12:
  weight: 3
  phrases: [стоп лінія, поперечна смуга перед світлофором]
marking:1.13:
  weight: 2
  phrases: [трикутники на асфальті, акулячі зуби]
marking:1.14.1:
  weight: 2
  phrases: [розмітка зебра, білі смуги переходу]
marking:1.14.2:
  weight: 1
  phrases: [червоно-біла зебра]
marking:1.15:
  weight: 1
  phrases: [розмітка велопереїзду]
marking:1.16.1:
  weight: 2
  phrases: [заштрихований острівець, штриховка на дорозі]
marking:1.17.1:
  weight: 2
  phrases: [жовтий зигзаг, розмітка автобусної зупинки]
marking:1.18:
  weight: 2
  phrases: [стрілки на асфальті перед перехрестям]
marking:1.19:
  weight: 1
  phrases: [загнута стрілка на асфальті]
marking:1.20:
  weight: 1
  phrases: [великий трикутник на дорозі]
marking:1.21:
  weight: 1
  phrases: [напис стоп на асфальті]
marking:1.23:
  weight: 1
  phrases: [розмітка лежачого поліцейського]
marking:1.24:
  weight: 1
  phrases: [ламана лінія перед переходом]
marking:1.25:
  weight: 1
  phrases: [жовті смуги перед кільцем]
marking:1.27:
  weight: 2
  phrases: [літера а на дорозі]
marking:1.33:
  weight: 2
  phrases: [синя розмітка, синя лінія парковки]
marking:1.35:
  weight: 1
  phrases: [візок намальований на паркомісці]
marking:1.36:
  weight: 1
  phrases: [велосипед намальований на асфальті]
