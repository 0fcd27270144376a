export { OffenceRow } from './OffenceRow';
export { PenaltyLine } from './PenaltyLine';
export { RelatedOffences } from './RelatedOffences';
