import type { Repository } from '../ports/repository';
import type { Services } from '../ports/services';
import { createRequiredContext } from './createRequiredContext';

export const [ServicesContext, useServices] =
  createRequiredContext<Services>('Services');

export const [RepositoryContext, useRepository] =
  createRequiredContext<Repository>('Repository');
