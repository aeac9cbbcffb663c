import type { ReactElement } from 'react';

import type { ScreenProps } from '../../navigation/routes';
import { CodeScanner } from './CodeScanner';
import { VerificationScanner } from './VerificationScanner';

/** A scanned invite or address only fills in a form. Scanning an invite needs no account. */
export function ScannerScreen({ navigation, route }: ScreenProps<'Scanner'>): ReactElement {
  const { params } = route;
  switch (params.purpose) {
    case 'invite':
      return (
        <CodeScanner
          purpose="invite"
          onCode={(link) => navigation.popTo('Connect', { link })}
          onFallback={() => navigation.popTo('Connect')}
        />
      );
    case 'contact':
      return (
        <CodeScanner
          purpose="contact"
          onCode={(input) => navigation.popTo('NewChat', { input })}
          onFallback={() => navigation.popTo('NewChat')}
        />
      );
    case 'verification':
      return <VerificationScanner contactId={params.contactId} />;
  }
}
