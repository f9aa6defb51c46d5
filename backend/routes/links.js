import { renderLinkPage } from '../templates/linkPage.js';
import { parseIdParams } from './parseIdParams.js';

const LINKED_RESOURCES = ['sessions', 'events', 'stores', 'groups', 'users'];

export function addLinkRoutes(router) {
  for (const resource of LINKED_RESOURCES) {
    router.get(`/links/${resource}/:entityId`, (request, response) => {
      const { entityId } = parseIdParams(request);
      response.send(renderLinkPage({ deepLink: `tablemoot://${resource}/${entityId}` }));
    });
  }
}
