import { fireEvent, screen } from '@testing-library/react-native';
import { press } from '../support/renderApp';

interface SignInInput {
    url: string;
    username: string;
    password: string;
}

/** From Onboarding or Add Server to the filled form. */
export async function fillJellyfinForm({ url, username, password }: SignInInput): Promise<void> {
    await press('Add Jellyfin');
    fireEvent.changeText(await screen.findByLabelText('Server URL'), url);
    fireEvent.changeText(screen.getByLabelText('Username'), username);
    fireEvent.changeText(screen.getByLabelText('Password'), password);
}

export async function readQuickConnectCode(): Promise<string> {
    const cells = await screen.findByRole('img', { name: /^\d( \d){5}$/ });
    return String(cells.props['aria-label']).replaceAll(' ', '');
}
