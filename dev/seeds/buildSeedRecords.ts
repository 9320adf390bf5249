import { DEMO_IDEAS } from './demoIdeas';
import { DEMO_PROJECTS } from './demoProjects';
import { generateOutline } from './generateOutline';
import { createRandom } from './random';
import { buildRecords } from './recordBuilder';

const SEED_SIZES = {
  small: { ideaCount: 100, projectCount: 3, taskCount: 30, dayCount: 60 },
  large: {
    ideaCount: 10_000,
    projectCount: 200,
    taskCount: 3000,
    dayCount: 1095,
  },
};

/** `seedName` is demo, small or large. Equal arguments give equal records. */
export function buildSeedRecords(seedName: string, now: Date) {
  const random = createRandom(1);
  const outline =
    seedName === 'small' || seedName === 'large'
      ? generateOutline(SEED_SIZES[seedName], random)
      : { ideas: DEMO_IDEAS, projects: DEMO_PROJECTS };
  return buildRecords(outline, now, random);
}
