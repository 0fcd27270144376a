export { readContent, type Overrides } from './content.ts';
export { Citations, type Citation, type Citer } from './citations.ts';
export { createContext, type BuildContext, type BuildStep } from './context.ts';
export { Report, type BuildReport, type Finding } from './report.ts';
