import { createDeferredRoute } from '../../../startup/deferred-route';

export default createDeferredRoute('CompatibilityScreen');
