import { app } from './app';
import { backup } from './backup';
import { categories } from './categories';
import { common } from './common';
import { forms } from './forms';
import { gantt } from './gantt';
import { ideas } from './ideas';
import { planning } from './planning';
import { projects } from './projects';
import { settings } from './settings';
import { sketch } from './sketch';

export const fr = {
  app,
  backup,
  categories,
  common,
  forms,
  gantt,
  ideas,
  planning,
  projects,
  settings,
  sketch,
};
