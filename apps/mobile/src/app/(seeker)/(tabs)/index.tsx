import { createDeferredRoute } from '../../../startup/deferred-route';

export default createDeferredRoute('TodayScreen');
