import { createDeferredRoute } from '../../../startup/deferred-route';

export default createDeferredRoute('CrystalLibraryScreen');
