import { clipFiles } from './clipFiles';
import { deviceHealth } from './deviceHealth';
import { recorder } from './recorder';

export const recordingServices = () => ({ clipFiles, deviceHealth, recorder });
