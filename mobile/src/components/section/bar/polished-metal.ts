import { BAR_HALF_LENGTH } from '@billetwise/core';
import { Color, ShaderMaterial } from 'three';

const vertexShader = /* glsl */ `
  attribute float bore;
  varying vec3 onBar, barNormal, toEye;
  varying float boreWidth;

  void main() {
    vec4 seen = modelViewMatrix * vec4(position, 1.0);
    onBar = position;
    barNormal = normal;
    toEye = -seen.xyz;
    boreWidth = bore;
    gl_Position = projectionMatrix * seen;
  }
`;

const fragmentShader = /* glsl */ `
  uniform vec3 metal;
  uniform mat3 normalMatrix;
  varying vec3 onBar, barNormal, toEye;
  varying float boreWidth;

  float lamp(vec3 ray, vec3 place, float focus) {
    return exp(focus * (dot(ray, normalize(place)) - 1.0));
  }

  // Polished metal shows only what is around it: here a dim floor, a bright ceiling and four soft lamps.
  float room(vec3 ray) {
    return 0.09 + 0.5 * smoothstep(-0.5, 0.9, ray.y)
      + 5.0 * lamp(ray, vec3(0.55, 0.8, -0.1), 26.0)
      + 1.5 * lamp(ray, vec3(0.95, -0.25, 0.1), 30.0)
      + 1.3 * lamp(ray, vec3(-0.95, -0.12, 0.2), 14.0)
      + 1.2 * lamp(ray, vec3(-0.15, 0.4, 0.9), 9.0);
  }

  // Fine parallel lines, which fade out before they get closer than the pixels.
  float lines(float across) {
    float wave = sin(across) * sin(across * 0.37 + 1.0) + 0.6 * sin(across * 0.113);
    return wave * (1.0 - smoothstep(1.2, 3.0, fwidth(across)));
  }

  void main() {
    float onEnd = abs(barNormal.z);
    float fromEnd = ${BAR_HALF_LENGTH.toFixed(3)} - abs(onBar.z);
    // The saw leaves a bright rim, and arcs on the end. The die leaves lines along the bar.
    float rim = (1.0 - onEnd) * (1.0 - smoothstep(0.0, 0.03, fromEnd));
    float grain = mix(lines(dot(onBar.xy, vec2(150.0, 210.0))), lines(260.0 * distance(onBar.xy, vec2(2.2, -1.6))), onEnd);

    vec3 facing = normalize(normalMatrix * barNormal);
    vec3 eye = normalize(toEye);
    // The lamps are near, so their reflections slide along a flat face.
    vec3 ray = normalize(reflect(-eye, facing) + 0.14 * (normalMatrix * onBar) * vec3(1.0, 1.0 + onEnd, 1.0));
    float light = room(ray) * (1.0 + 0.06 * grain) + 1.2 * rim;
    if (boreWidth > 0.0) light *= 0.08 + 0.8 * exp(-2.2 * fromEnd / boreWidth);

    // Schlick's approximation: at a grazing angle every metal reflects white.
    vec3 tint = mix(metal, vec3(1.0), 0.02 + 0.6 * pow(1.0 - clamp(dot(eye, facing), 0.0, 1.0), 5.0));
    gl_FragColor = linearToOutputTexel(vec4(1.0 - exp(-1.45 * light * tint), 1.0));
  }
`;

/**
 * three.js lights its own metals from a prefiltered map, which needs float render targets that not every phone has.
 * This one works out its surroundings for each pixel, and so needs no texture.
 */
export function polishedMetal(colour: string): ShaderMaterial {
  return new ShaderMaterial({ vertexShader, fragmentShader, uniforms: { metal: { value: new Color(colour) } } });
}
