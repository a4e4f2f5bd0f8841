import type { ReactNode } from 'react';
import { PLEX_HOME_LOGINS, TEST_LOGINS, type TestLogin } from '../../testLogins';
import './panel.css';
import { ServerList } from './ServerList';

function LoginTable({ logins }: { logins: (TestLogin & { pin?: string | null })[] }): ReactNode {
    return (
        <table>
            <tbody>
                {logins.map(({ username, password, pin, description }) => (
                    <tr key={username}>
                        <td>
                            <code>{username}</code>
                        </td>
                        <td>
                            <code>{pin ?? password}</code>
                        </td>
                        <td>{description}</td>
                    </tr>
                ))}
            </tbody>
        </table>
    );
}

/** The wide-window page: the app in a phone-sized frame, beside the dev panel. */
export function DevShell(): ReactNode {
    const frameParameters = new URLSearchParams(location.search);
    frameParameters.set('appOnly', '');

    return (
        <div className="shell">
            <main>
                <iframe
                    title="Foyer"
                    src={`?${frameParameters}`}
                    allow="autoplay; clipboard-write; picture-in-picture"
                />
            </main>
            <aside>
                <h1>Dev panel</h1>
                <p>Every title, person and artist on these servers is fictional.</p>
                <h2>Fake servers</h2>
                <ServerList />
                <h2>Test logins</h2>
                <LoginTable logins={Object.values(TEST_LOGINS)} />
                <h2>Plex Home</h2>
                <LoginTable logins={Object.values(PLEX_HOME_LOGINS)} />
            </aside>
        </div>
    );
}
