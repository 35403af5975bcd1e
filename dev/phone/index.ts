import { registerPhoneApp } from '@/registerPhoneApp';
import { createNativeServices } from '@/services/native/createNativeServices';
import { createFakeBilling } from '@/test/fakeBilling';

const services = createNativeServices();

registerPhoneApp({ ...services, billing: createFakeBilling(services.clock) });
