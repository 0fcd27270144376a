export { PenaltyLine } from './PenaltyLine';
export { RelatedOffences } from './RelatedOffences';
