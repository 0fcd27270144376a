import { assess, normsFor, normTableSchema, orderSchema, type Standards } from '@traffic-law/core/standards';
import { STANDARDS_SCHEMA } from '@traffic-law/pack/standards';
import type { BuildStep } from '../context/index.ts';

const FOLDER = 'standards';

/** Every choice that the screen offers has all its norms, and each norm earns its own grade. */
function checkTables(standards: Standards): void {
  const choices = (['m', 'f'] as const).flatMap((sex) => [false, true].map((frost) => ({ sex, frost })));
  for (const { id, category, ageBand } of standards.tables) {
    const norms = choices.flatMap((choice) => normsFor(standards, { category, ageBand, ...choice }));
    if (!norms.length) throw new Error(`content/${FOLDER}: ${id} names no category of the order`);
    const disordered = norms.find((norm) =>
      norm.limits.some(({ grade, value }) => assess(norm, value).grade !== grade),
    );
    if (disordered) {
      throw new Error(
        `content/${FOLDER}: the grades of ${disordered.id} for ${category}, ${ageBand} are out of order`,
      );
    }
  }
}

export const standardsStep: BuildStep = ({ db, readContent, applyOverrides, cite, report }) => {
  db.exec(STANDARDS_SCHEMA);
  const [order] = readContent(`${FOLDER}/order.yaml`, orderSchema);
  if (!order) return;
  const tables = applyOverrides(
    FOLDER,
    readContent(`${FOLDER}/norms.yaml`, normTableSchema),
    normTableSchema,
  );
  const standards = { ...order, tables };
  checkTables(standards);
  cite(order.basis, { folder: FOLDER, entry: 'order' });
  db.prepare('INSERT INTO standards VALUES (?)').run(JSON.stringify(standards));
  report.count('standards tables', tables.length);
};
