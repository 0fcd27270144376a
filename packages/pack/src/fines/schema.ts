export const SANCTIONS_SCHEMA = `
CREATE TABLE sanctions (
  position INTEGER PRIMARY KEY, ref TEXT NOT NULL UNIQUE, provision_id TEXT NOT NULL, citation TEXT NOT NULL,
  liabilities TEXT NOT NULL, deciders TEXT NOT NULL, decided_by TEXT NOT NULL, checked_on TEXT
);
CREATE INDEX sanctions_by_provision ON sanctions (provision_id);`;

export const OFFENCES_SCHEMA = `
CREATE TABLE offence_topics (position INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, title TEXT NOT NULL);
CREATE TABLE offences (
  position INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, topic_id TEXT NOT NULL, title TEXT NOT NULL,
  ref TEXT NOT NULL, citation TEXT NOT NULL, keywords TEXT NOT NULL, standing TEXT NOT NULL,
  checked_on TEXT NOT NULL, liabilities TEXT NOT NULL, decided_by TEXT NOT NULL, filter_text TEXT NOT NULL
);
-- An offence's own article and part are among its links, so that one index finds it from anywhere.
CREATE TABLE offence_links (
  position INTEGER PRIMARY KEY, offence_id TEXT NOT NULL, kind TEXT NOT NULL, ref TEXT NOT NULL
);
CREATE INDEX offence_links_by_ref ON offence_links (ref);
CREATE INDEX offence_links_by_offence ON offence_links (offence_id);`;
