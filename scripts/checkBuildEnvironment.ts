// Fails an EAS build that would otherwise produce an app without Firebase settings.
import { readFirebaseOptions } from '@/services/firebase/readFirebaseOptions';

// A development client loads its bundle, and with it the settings, from Metro.
if (process.env.EAS_BUILD_PROFILE !== 'development') readFirebaseOptions();
