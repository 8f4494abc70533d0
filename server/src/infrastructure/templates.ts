import { Eta } from 'eta';
import { templatesDirectory } from '../paths';

const eta = new Eta({ views: templatesDirectory, cache: true });

/** Renders `templates/<name>.eta`. Values written with `<%= %>` are HTML-escaped. */
export function renderTemplate(name: string, data: object): string {
  return eta.render(name, data);
}
