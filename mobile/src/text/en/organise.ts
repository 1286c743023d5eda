import { editing } from './organise/editing';
import { overview } from './organise/overview';
import { publishing } from './organise/publishing';

export const organise = { ...overview, ...editing, ...publishing };
