import { decodeVin, VIN_LENGTH, type DecodedVin, type VinProblem } from '@traffic-law/core/vin';
import type { Command } from 'commander';

const errorOf = (found: VinProblem) =>
  found.problem === 'length'
    ? `VIN must be ${VIN_LENGTH} characters`
    : `VIN cannot contain ${found.characters.join(', ')}: only A–Z and 0–9, without I, O and Q`;

function toJson(result: DecodedVin | VinProblem): string {
  if ('problem' in result) return JSON.stringify({ vin: result.vin, error: errorOf(result) });
  const { vin, region, make, years, checkDigitValid } = result;
  return JSON.stringify({ vin, region, make, years, checkDigitValid });
}

function toText(result: DecodedVin | VinProblem): string {
  if ('problem' in result) return `${result.vin}\t${errorOf(result)}`;
  return [
    result.vin,
    result.make ?? `unknown make (${result.makeCode})`,
    result.region ?? 'unknown region',
    result.years.join(' or ') || 'year not encoded',
    result.checkDigitValid
      ? 'Check digit valid'
      : 'Check digit invalid (normal for many cars not made for North America)',
  ].join('\t');
}

export function register(program: Command): void {
  program
    .command('vin')
    .description('decode vehicle identification numbers')
    .argument('<vin...>', 'one or more VINs')
    .option('--json', 'print a line of JSON for each')
    .action((vins: string[], { json }: { json?: boolean }) => {
      const results = vins.map(decodeVin);
      console.log(results.map(json ? toJson : toText).join('\n'));
      const refused = results.filter((result) => 'problem' in result).length;
      // In JSON a refusal is an answer like any other, on its own line.
      if (refused && !json) throw new Error(`${refused} of ${vins.length} could not be decoded`);
    });
}
