import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { randomInt } from 'node:crypto';
import { App } from '@/app';
import { switchTo } from '@/lib/navigation';
import { TOOLS } from '@/lib/tools';

export async function type(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name }))[0]);
}

/** Starts the whole app on an empty phone, against the real server, and gives the code sent to a new number. */
export async function askForCode() {
  await AsyncStorage.clear();
  render(<App />);
  const number = `9${randomInt(1e8, 1e9)}`;
  await type('Mobile number', number);
  await press('Send code');
  await screen.findByLabelText('Code');
  return (await axios.get(`${process.env.TEST_API_URL}/dev/sms`, { params: { phone: `+91${number}` } })).data.code;
}

export async function openTool(title: string) {
  act(() => switchTo(TOOLS.find((tool) => tool.title === title).id));
  await screen.findAllByRole('heading', { name: title });
}

/** Signs in as a new user, and opens a tool. */
export async function startApp(title = 'Home') {
  await type('Code', await askForCode());
  await screen.findByRole('heading', { name: 'Home' });
  await openTool(title);
}
