import { removeServerStorage } from './serverStorage';
import { createStackTemplate, TEMPLATE_VARIABLE } from './stackTemplate';

/** Vitest runs this once before the acceptance project, and the returned function after it. */
export async function setup() {
  const template = await createStackTemplate();
  process.env[TEMPLATE_VARIABLE] = JSON.stringify(template);
  return () => removeServerStorage(template);
}
