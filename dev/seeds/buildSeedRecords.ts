import { DEMO_IDEAS } from './demoIdeas';
import { DEMO_PROJECTS } from './demoProjects';
import { generateOutline } from './generateOutline';
import { LIMITS_OUTLINE } from './limitsOutline';
import { createRandom, type Random } from './random';
import { buildRecords } from './recordBuilder';

const SEED_SIZES = {
  small: { ideaCount: 100, projectCount: 3, taskCount: 30, dayCount: 60 },
  medium: {
    ideaCount: 5000,
    projectCount: 100,
    taskCount: 1500,
    dayCount: 548,
  },
  large: {
    ideaCount: 10_000,
    projectCount: 200,
    taskCount: 3000,
    dayCount: 1095,
  },
};

function buildOutline(seedName: string, random: Random) {
  if (seedName === 'small' || seedName === 'medium' || seedName === 'large') {
    return generateOutline(SEED_SIZES[seedName], random);
  }
  return seedName === 'limits'
    ? LIMITS_OUTLINE
    : { ideas: DEMO_IDEAS, projects: DEMO_PROJECTS };
}

/** `seedName` is demo, limits, small, medium or large. Equal arguments give equal records. */
export function buildSeedRecords(seedName: string, now: Date) {
  const random = createRandom(1);
  return buildRecords(buildOutline(seedName, random), now, random);
}
