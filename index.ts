import { registerPhoneApp } from '@/registerPhoneApp';
import { createNativeServices } from '@/services/native/createNativeServices';

registerPhoneApp(createNativeServices());
