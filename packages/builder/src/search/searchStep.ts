import type { BuildStep } from '../context/index.ts';
import { readSearchContent } from './content.ts';
import { loadDictionary } from './dictionary.ts';
import { collectDocuments } from './documents.ts';
import { invert } from './invert.ts';
import { Terms } from './terms.ts';
import { addVocabulary, relateTerms } from './thesaurus.ts';
import { weighTerms } from './weighTerms.ts';
import { writeIndex } from './writeIndex.ts';

export const searchStep: BuildStep = async (context) => {
  const { phrases, vocabulary, irregular } = readSearchContent(context);
  const documents = await collectDocuments(context, phrases);
  const dictionary = loadDictionary();

  const terms = new Terms(dictionary, irregular);
  const texts = documents.map((document) => ({
    document,
    labels: document.labels.map(({ text }) => terms.read(text)),
    context: terms.read(document.context),
    paragraphs: document.paragraphs.map((text) => terms.read(text)),
  }));
  for (const { say, law } of vocabulary) [...say, ...law].forEach((text) => terms.read(text));
  terms.settle();

  addVocabulary(terms, vocabulary);
  relateTerms(terms.all);
  invert(texts, terms.all);
  weighTerms(terms.all, documents);
  writeIndex(context, documents, terms, dictionary);

  context.report.count('search terms', terms.all.length);
  context.report.count('search phrases', phrases.flatMap((entry) => entry.phrases).length);
};
