import { buildWeb, expo } from './expo';
import { serve } from './serve';

const DEMO_FOLDER = '.cache/demo';
const buildDemo = (): void => buildWeb(DEMO_FOLDER, { EXPO_PUBLIC_DEMO: '1' });

const TASKS: Record<string, (args: string[]) => unknown> = {
  start: (args) => expo(['start', ...args]),
  'build:web': () => buildWeb('dist'),
  'build:demo': buildDemo,
  // Expo ships no bytecode compiler for Linux on Arm.
  'build:phones': () => {
    const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
    expo(['export', '--platform', 'ios', '--platform', 'android', '--output-dir', '.cache/phones', ...bytecode]);
  },
  async demo() {
    buildDemo();
    const { url } = await serve(DEMO_FOLDER, Number(process.env.PORT ?? 8081));
    console.log(`\nThe demo is at ${url}\nIt looks best in a window as narrow as a phone. Ctrl+C stops it.`);
  },
};

const [task, ...args] = process.argv.slice(2);
void TASKS[task](args);
