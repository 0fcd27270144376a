export interface PlateRegion {
  /** The two letters of plates since 2004 and since 2013, and the number of those from 1995. */
  codes: readonly string[];
  uk: string;
  en: string;
}

export const PLATE_REGIONS: readonly PlateRegion[] = [
  { codes: ['AK', 'KK', '01'], uk: 'АР Крим', en: 'Autonomous Republic of Crimea' },
  { codes: ['AB', 'KB', '02'], uk: 'Вінницька область', en: 'Vinnytsia region' },
  { codes: ['AC', 'KC', '03'], uk: 'Волинська область', en: 'Volyn region' },
  { codes: ['AE', 'KE', '04'], uk: 'Дніпропетровська область', en: 'Dnipropetrovsk region' },
  { codes: ['AH', 'KH', '05'], uk: 'Донецька область', en: 'Donetsk region' },
  { codes: ['AM', 'KM', '06'], uk: 'Житомирська область', en: 'Zhytomyr region' },
  { codes: ['AO', 'KO', '07'], uk: 'Закарпатська область', en: 'Zakarpattia region' },
  { codes: ['AP', 'KP', '08'], uk: 'Запорізька область', en: 'Zaporizhzhia region' },
  { codes: ['AT', 'KT', '09'], uk: 'Івано-Франківська область', en: 'Ivano-Frankivsk region' },
  { codes: ['AA', 'KA', '11'], uk: 'Київ', en: 'Kyiv' },
  { codes: ['AI', 'KI', '10'], uk: 'Київська область', en: 'Kyiv region' },
  { codes: ['BA', 'HA', '12'], uk: 'Кіровоградська область', en: 'Kirovohrad region' },
  { codes: ['BB', 'HB', '13'], uk: 'Луганська область', en: 'Luhansk region' },
  { codes: ['BC', 'HC', '14'], uk: 'Львівська область', en: 'Lviv region' },
  { codes: ['BE', 'HE', '15'], uk: 'Миколаївська область', en: 'Mykolaiv region' },
  { codes: ['BH', 'HH', '16'], uk: 'Одеська область', en: 'Odesa region' },
  { codes: ['BI', 'HI', '17'], uk: 'Полтавська область', en: 'Poltava region' },
  { codes: ['BK', 'HK', '18'], uk: 'Рівненська область', en: 'Rivne region' },
  { codes: ['CH', 'IH', '27'], uk: 'Севастополь', en: 'Sevastopol' },
  { codes: ['BM', 'HM', '19'], uk: 'Сумська область', en: 'Sumy region' },
  { codes: ['BO', 'HO', '20'], uk: 'Тернопільська область', en: 'Ternopil region' },
  { codes: ['AX', 'KX', '21'], uk: 'Харківська область', en: 'Kharkiv region' },
  { codes: ['BT', 'HT', '22'], uk: 'Херсонська область', en: 'Kherson region' },
  { codes: ['BX', 'HX', '23'], uk: 'Хмельницька область', en: 'Khmelnytskyi region' },
  { codes: ['CA', 'IA', '24'], uk: 'Черкаська область', en: 'Cherkasy region' },
  { codes: ['CB', 'IB', '25'], uk: 'Чернігівська область', en: 'Chernihiv region' },
  { codes: ['CE', 'IE', '26'], uk: 'Чернівецька область', en: 'Chernivtsi region' },
  { codes: ['II'], uk: 'Загальнодержавна серія', en: 'National series' },
];
