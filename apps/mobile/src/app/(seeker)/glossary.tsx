import { createDeferredRoute } from '../../startup/deferred-route';

export default createDeferredRoute('GlossaryScreen');
