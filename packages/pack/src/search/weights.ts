/** What each piece of evidence adds to a document's score. docs/search.md says how they were set. */
export const WEIGHTS = {
  /** How much the document as a whole is about the query's words. */
  impact: 1,
  /** The words stand together in one paragraph. */
  nearness: 0.3,
  /** One label says what the query says. */
  label: 1,
  /** The words occur among its labels, in whichever. */
  labelled: 0.15,
  /** An everyday word in a label, against the term itself. */
  indirect: 0.9,
  prior: 0.7,
  /** The query asks for a penalty and the provision has one. */
  penalty: 0.5,
  /** The query asks what the rule is, and the provision only punishes. */
  rule: -0.3,
  /** The query asks for a sign or a marking, and this is one. */
  picture: 0.1,
  /** The query asks what a word means, and the provision defines words. */
  definition: 0.7,
  /** An article with very many labels has one for nearly any query. */
  crowded: -0.5,
  /** The query asks for a fabula, a memo or an act, and this is one. */
  extra: 1,
  /** The query names the act. */
  act: 0.3,
  /** What is left of the weight of the words that name it. */
  actName: 0.3,
  /** A sign or a marking, where the query speaks of neither. */
  unaskedPicture: -0.3,
  /** A number among the words is the provision's. */
  number: 0.5,
  /** So it is, and the other words may name its act: «35 поліція». */
  numberInAct: 2,
};
