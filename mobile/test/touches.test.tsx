import { renderHook } from '@testing-library/react-native';
import { useTouches } from '@/components/capture/use-touches';

test('each pinch starts from where its own fingers came down', () => {
  const onPinch = jest.fn();
  const { result } = renderHook(() => useTouches({ onDrag: () => ({ move() {} }), onPinch }));
  const { handlers } = result.current.toGestureArray().find(({ handlerName }) => handlerName === 'PinchGestureHandler');
  const spreadTo = (x: number) =>
    handlers.onTouchesMove({
      allTouches: [
        { x: 0, y: 0 },
        { x, y: 0 },
      ],
    });

  spreadTo(100);
  spreadTo(200);
  handlers.onTouchesUp();
  spreadTo(50);
  spreadTo(75);
  expect(onPinch.mock.calls.map(([factor]) => factor)).toEqual([1, 2, 1, 1.5]);
});
