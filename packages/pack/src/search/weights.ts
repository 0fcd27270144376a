/** What each piece of evidence adds to a document's score. docs/search.md says how they were set. */
export const WEIGHTS = {
  /** How much the document as a whole is about the query's words. */
  impact: 1,
  /** The words stand together in one paragraph. */
  nearness: 0.3,
  /** One label says what the query says. */
  label: 0.8,
  /** What a label keeps of that if it also says much else. */
  wordyLabel: 0.4,
  /** A second label agrees. */
  secondLabel: 0.2,
  /** The words occur among its labels, in whichever. */
  labelled: 0.3,
  /** An everyday word in a label, against the term itself. */
  indirect: 0.8,
  prior: 0.5,
  /** The query asks for a penalty and the provision has one. */
  penalty: 0.15,
  /** The query names the act. */
  act: 0.3,
  /** What is left of the weight of the words that name it. */
  actName: 0.3,
  /** A sign or a marking, where the query speaks of neither. */
  unaskedPicture: -0.1,
  /** A number among the words is the provision's. */
  number: 0.5,
};
