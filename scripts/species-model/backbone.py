"""Builds MobileNetV2 1.4 from the convolution weights in the nsfwjs package."""

import base64
import json
import math
import subprocess
from pathlib import Path

import keras
import numpy as np
from numpy.typing import NDArray

Array = NDArray[np.float32]

CONVOLUTION_OPERATIONS = ("_FusedConv2D", "FusedDepthwiseConv2dNative")


def read_module_as_json(path: Path) -> bytes:
    script = "JSON.stringify(require(process.argv[1]))"
    return subprocess.check_output(["node", "--print", script, path.resolve()])


def read_convolutions(model_directory: Path) -> list[tuple[Array, Array]]:
    """Returns the kernel and bias of each convolution. Batch normalisation is folded in."""
    graph = json.loads(read_module_as_json(model_directory / "model.min.js"))
    shard_bytes = b"".join(
        base64.b64decode(json.loads(read_module_as_json(path)))
        for path in sorted(model_directory.glob("group1-shard*.min.js"))
    )

    tensors: dict[str, Array] = {}
    offset = 0
    for entry in graph["weightsManifest"][0]["weights"]:
        size = math.prod(entry["shape"])
        quantized = np.frombuffer(shard_bytes, np.uint8, size, offset).astype(np.float32)
        values = quantized * entry["quantization"]["scale"] + entry["quantization"]["min"]
        tensors[entry["name"]] = values.reshape(entry["shape"])
        offset += size

    return [
        (tensors[node["input"][1]], tensors[node["input"][2]])
        for node in graph["modelTopology"]["node"]
        if node["op"] in CONVOLUTION_OPERATIONS
    ]


def build_backbone(model_directory: Path, sample_images: Array) -> keras.Model:
    backbone = keras.applications.MobileNetV2(
        input_shape=(None, None, 3), alpha=1.4, include_top=False, weights=None
    )
    convolution_types = (keras.layers.Conv2D, keras.layers.DepthwiseConv2D)
    convolutions = [layer for layer in backbone.layers if isinstance(layer, convolution_types)]
    normalizations = [
        layer for layer in backbone.layers if isinstance(layer, keras.layers.BatchNormalization)
    ]
    kernels, biases = zip(*read_convolutions(model_directory), strict=True)

    for convolution, kernel in zip(convolutions, kernels, strict=True):
        convolution.set_weights([kernel])
    for layer, bias in zip(normalizations, biases, strict=True):
        set_statistics(layer, bias, np.zeros_like(bias), np.ones_like(bias))

    probe = keras.Model(backbone.input, [convolution.output for convolution in convolutions])
    activations = probe.predict(sample_images, verbose=0)
    for layer, bias, activation in zip(normalizations, biases, activations, strict=True):
        set_statistics(layer, bias, activation.mean((0, 1, 2)), activation.var((0, 1, 2)))
        layer.momentum = 0.9
    return backbone


def set_statistics(
    layer: keras.layers.BatchNormalization, bias: Array, mean: Array, variance: Array
) -> None:
    """Sets the moving statistics, with a gamma and beta for which `layer` only adds `bias`."""
    layer.set_weights([np.sqrt(variance + layer.epsilon), bias + mean, mean, variance])
