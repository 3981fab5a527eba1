import { useEffect, type ReactNode } from 'react';
import { selectSessionStage } from '@/features/auth/sessionSlice';
import { signIn } from '@/features/auth/sessionThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { preferencesChanged } from '@/store/preferencesSlice';
import { setPreviewFontScale } from './browser/fontScale';
import { TEST_LOGINS, TEST_PASSWORD } from './server/testLogins';

/** The test-login selector, and the hook with which the screenshot run switches the language and the theme in place. */
export function PreviewTools(): ReactNode {
  const dispatch = useAppDispatch();
  const isSignedOut = useAppSelector(selectSessionStage) === 'signedOut';
  useEffect(() => {
    Object.assign(window, {
      setPreviewFontScale,
      setPreviewPreferences: (preferences: object) => dispatch(preferencesChanged(preferences)),
    });
  }, [dispatch]);

  if (!isSignedOut) return null;
  return (
    <select
      id="test-login"
      aria-label="Test login"
      value=""
      style={{ position: 'absolute', bottom: 4, left: 8, width: 96 }}
      onChange={(event) => dispatch(signIn({ login: event.target.value, password: TEST_PASSWORD }))}
    >
      <option value="">Test login</option>
      {Object.values(TEST_LOGINS).map(({ code, name, description }) => (
        <option key={code} value={code}>{`${description}: ${name}`}</option>
      ))}
    </select>
  );
}
