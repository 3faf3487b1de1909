import { Share } from 'react-native';

import { share } from './share';

const shareMock = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

const getSharedContent = () => shareMock.mock.lastCall[0];

test('appends the link to the message', async () => {
  await share.shareText({ title: 'Cup', text: 'Join us', url: 'https://roundcall.test/e/1' });

  expect(getSharedContent()).toEqual({
    title: 'Cup',
    message: 'Join us\nhttps://roundcall.test/e/1',
  });
});

test('shares the text alone when there is no link', async () => {
  await share.shareText({ title: 'Cup', text: 'Your code is ABCD' });

  expect(getSharedContent().message).toBe('Your code is ABCD');
});
