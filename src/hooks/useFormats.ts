import { createContext, use } from 'react';

import { createFormats, type Formats } from '../domain/formats';

export const FormatsContext = createContext(createFormats(null, true));

export function useFormats(): Formats {
  return use(FormatsContext);
}
