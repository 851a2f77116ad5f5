import { createDeferredRoute } from '../../../startup/deferred-route';

export default createDeferredRoute('NewPersonScreen');
