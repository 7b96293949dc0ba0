import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import protos from 'onnx-proto';

// A model of a few hundred bytes with SigLIP's files, inputs and outputs. It knows no plants: it sees
// a picture's mean colour, and takes green for basil, red for rue and blue for a shoe.

const { onnx } = protos;
const { FLOAT, INT64 } = onnx.TensorProto.DataType;
const { INT, INTS } = onnx.AttributeProto.AttributeType;

const WORD_COLOURS = {
  '<pad>': [0, 0, 0],
  '<unk>': [0.001, 0.001, 0.001],
  ocimum: [-1, 1, -1],
  ruta: [1, -1, -1],
  shoe: [-1, -1, 1],
};

const value = (name, elemType, ...dims) => ({
  name,
  type: {
    tensorType: {
      elemType,
      shape: { dim: [{ dimParam: 'batch' }, ...dims.map((dimValue) => ({ dimValue }))] },
    },
  },
});

const mean = (input, axes) => ({
  opType: 'ReduceMean',
  input: [input],
  output: ['pooler_output'],
  attribute: [
    { name: 'axes', type: INTS, ints: axes },
    { name: 'keepdims', type: INT, i: 0 },
  ],
});

const encoder = (graph) =>
  onnx.ModelProto.encode({
    irVersion: 8,
    opsetImport: [{ version: 13 }],
    graph: { name: 'colours', output: [value('pooler_output', FLOAT, 3)], ...graph },
  }).finish();

const words = Object.keys(WORD_COLOURS);

const files = {
  'onnx/vision_model.onnx': encoder({
    input: [value('pixel_values', FLOAT, 3, 224, 224)],
    node: [mean('pixel_values', [2, 3])],
  }),
  'onnx/text_model.onnx': encoder({
    input: [value('input_ids', INT64, 64)],
    initializer: [
      {
        name: 'table',
        dataType: FLOAT,
        dims: [words.length, 3],
        floatData: Object.values(WORD_COLOURS).flat(),
      },
    ],
    node: [{ opType: 'Gather', input: ['table', 'input_ids'], output: ['words'] }, mean('words', [1])],
  }),
  'config.json': JSON.stringify({ model_type: 'siglip' }),
  'preprocessor_config.json': JSON.stringify({
    image_processor_type: 'SiglipImageProcessor',
    do_resize: true,
    size: { height: 224, width: 224 },
    do_rescale: true,
    rescale_factor: 1 / 255,
    do_normalize: true,
    image_mean: [0.5, 0.5, 0.5],
    image_std: [0.5, 0.5, 0.5],
  }),
  'tokenizer_config.json': JSON.stringify({
    tokenizer_class: 'GemmaTokenizer',
    padding_side: 'right',
    pad_token: '<pad>',
    unk_token: '<unk>',
  }),
  'tokenizer.json': JSON.stringify({
    added_tokens: [],
    normalizer: null,
    pre_tokenizer: { type: 'BertPreTokenizer' },
    post_processor: null,
    decoder: null,
    model: {
      type: 'WordPiece',
      unk_token: '<unk>',
      continuing_subword_prefix: '##',
      vocab: Object.fromEntries(words.map((word, id) => [word, id])),
    },
  }),
};

export function writeColourModel(folder) {
  mkdirSync(join(folder, 'onnx'), { recursive: true });
  for (const [name, content] of Object.entries(files)) writeFileSync(join(folder, name), content);
}
