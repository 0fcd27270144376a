import { parseRef, type Ref } from '../ids/index.ts';

/** A test for parts of КУпАП. The list names whole articles, `130`, and parts, `122-2#2`. */
export function among(list: string): (part: Ref) => boolean {
  const refs = list.split(' ').map((entry) => `kupap:${entry}`);
  return (part) => refs.includes(part) || refs.includes(parseRef(part).id);
}

/** Committed with a road vehicle, whose make and plate the document names. */
export const involvesVehicle = among(
  '81 121 121-1 121-2 121-3 122 122-2 122-4 122-5 123 124 124-1 125 126 130#1 130#2 130#3 130#4 132-1 152-1#1 152-1#2 152-1#6 152-1#8',
);

const breaksRoadSafetyOtherwise = among('127 128 128-1 129 132-2 139 140');

/** Road safety and parking, for which articles 258 and 283 have rules of their own. */
export const isRoadCase = (part: Ref): boolean => involvesVehicle(part) || breaksRoadSafetyOtherwise(part);

/** Article 266: the person is taken off the wheel and examined. */
export const needsSobrietyTest = among('130');
