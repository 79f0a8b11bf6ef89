import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { defineRecord, DEVICE_OWNER, onStorageWriteFailure } from './records';

test.each([
  { isCache: false, noticeCount: 1 },
  { isCache: true, noticeCount: 0 },
])(
  'a failed write with isCache=$isCache gives $noticeCount notices',
  async ({ isCache, noticeCount }) => {
    const record = defineRecord({ name: 'count', version: 1, schema: z.number(), isCache });
    const listener = jest.fn();
    const removeListener = onStorageWriteFailure(listener);
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk is full'));

    const isSaved = await record.write(DEVICE_OWNER, 1);
    removeListener();

    expect(isSaved).toBe(false);
    expect(listener).toHaveBeenCalledTimes(noticeCount);
  },
);
