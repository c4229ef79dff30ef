import { registerApp } from '@/register-app';
import { createDeviceServices } from '@/services/services';

registerApp(createDeviceServices());
