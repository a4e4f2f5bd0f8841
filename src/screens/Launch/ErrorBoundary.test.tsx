import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { AppTheme } from './AppTheme';
import { ErrorBoundary } from './ErrorBoundary';

it('renders the screens again after a render error', () => {
    jest.spyOn(console, 'error').mockImplementation();
    const renderContent = jest.fn((): string => {
        throw new Error('render failure');
    });
    const Content = () => <Text>{renderContent()}</Text>;
    render(
        <AppTheme appearance="light">
            <ErrorBoundary>
                <Content />
            </ErrorBoundary>
        </AppTheme>,
    );
    renderContent.mockReturnValue('Recovered');

    fireEvent.press(screen.getByRole('button', { name: 'Start over' }));

    expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
