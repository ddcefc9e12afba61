import {screen} from '@testing-library/react-native';

export const getButton = name => screen.getByRole('button', {name});
