"""Fine-tunes the species classifier and writes species.tflite and labels.json."""

import argparse
import json
import math
import tempfile
from pathlib import Path

import keras
import tensorflow as tf
from backbone import build_backbone

INPUT_SIZE_PX = 224
BATCH_SIZE = 32
OVERSAMPLING_THRESHOLD = 250
FIRST_TRAINABLE_LAYER = "block_4_expand"
# (image size, epoch count, fraction of blank frames). An epoch at 160 px costs half as much.
STAGES = [(160, 20, 0.0), (INPUT_SIZE_PX, 4, 0.0), (INPUT_SIZE_PX, 2, 0.03)]


def list_photos(directory: Path, labels: list[str], *, oversample: bool) -> tf.data.Dataset:
    paths: list[str] = []
    label_indexes: list[int] = []
    for label_index, label in enumerate(labels):
        label_paths = sorted(str(path) for path in (directory / label).glob("*.jpg"))
        sample_count = len(label_paths)
        if oversample and sample_count < OVERSAMPLING_THRESHOLD:
            sample_count = round(math.sqrt(OVERSAMPLING_THRESHOLD * sample_count))
        paths += [label_paths[index % len(label_paths)] for index in range(sample_count)]
        label_indexes += [label_index] * sample_count
    return tf.data.Dataset.from_tensor_slices((paths, tf.one_hot(label_indexes, len(labels))))


def augment_image(image: tf.Tensor, size_px: int) -> tf.Tensor:
    crop_size = tf.cast(tf.shape(image)[:2], tf.float32) * tf.random.uniform([2], 0.65, 1.0)
    image = tf.image.random_crop(image, tf.concat([tf.cast(crop_size, tf.int32), [3]], 0))
    image = tf.image.random_flip_left_right(tf.image.resize(image, [size_px, size_px]))
    if tf.random.uniform([]) < 0.2:
        image = tf.image.rot90(image, tf.random.uniform([], 1, 4, tf.int32))
    image = tf.image.random_contrast(tf.image.random_brightness(image, 30), 0.75, 1.25)
    return tf.ensure_shape(tf.clip_by_value(image, 0, 255), [size_px, size_px, 3])


def load_batches(photos: tf.data.Dataset, size_px: int, *, augment: bool) -> tf.data.Dataset:
    def load_example(path: tf.Tensor, target: tf.Tensor) -> tuple[tf.Tensor, tf.Tensor]:
        image = tf.io.decode_jpeg(tf.io.read_file(path), channels=3)
        image = augment_image(image, size_px) if augment else tf.image.resize(image, [size_px] * 2)
        return image / 127.5 - 1, target

    examples = photos.shuffle(len(photos)).map(load_example, tf.data.AUTOTUNE)
    return examples.batch(BATCH_SIZE, drop_remainder=augment).prefetch(2)


def add_blank_frames(
    batches: tf.data.Dataset, labels: list[str], fraction: float
) -> tf.data.Dataset:
    """Replaces `fraction` of the photos with gradients, as of a pocket or the sky."""
    blank_target = tf.one_hot(labels.index("not-a-fish"), len(labels))

    def replace_photos(images: tf.Tensor, targets: tf.Tensor) -> tuple[tf.Tensor, tf.Tensor]:
        is_blank = tf.random.uniform([BATCH_SIZE, 1]) < fraction
        corners = tf.image.resize(images, [2, 2]) * tf.random.uniform([BATCH_SIZE, 1, 1, 1])
        brightness = tf.random.uniform([BATCH_SIZE, 1, 1, 1], -1.2, 1.2)
        blanks = tf.clip_by_value(tf.image.resize(corners + brightness, images.shape[1:3]), -1, 1)
        return (
            tf.where(is_blank[:, :, None, None], blanks, images),
            tf.where(is_blank, blank_target, targets),
        )

    return batches.map(replace_photos)


def build_classifier(backbone: keras.Model, label_count: int, step_count: int) -> keras.Model:
    for layer in backbone.layers:
        if layer.name == FIRST_TRAINABLE_LAYER:
            break
        layer.trainable = False
    features = keras.layers.Dropout(0.3)(keras.layers.GlobalAveragePooling2D()(backbone.output))
    classifier = keras.Model(backbone.input, keras.layers.Dense(label_count, "softmax")(features))
    learning_rate = keras.optimizers.schedules.CosineDecay(
        0.0, step_count - 100, warmup_target=0.002, warmup_steps=100
    )
    classifier.compile(
        optimizer=keras.optimizers.AdamW(learning_rate),
        loss=keras.losses.CategoricalCrossentropy(label_smoothing=0.1),
        metrics=["accuracy", keras.metrics.TopKCategoricalAccuracy(3, name="top3")],
    )
    return classifier


def convert_to_tflite(classifier: keras.Model) -> bytes:
    """Converts to a float16 model that averages the scores of a photo and its mirror image."""
    image = keras.Input((INPUT_SIZE_PX, INPUT_SIZE_PX, 3), batch_size=1)
    scores = classifier(keras.ops.concatenate([image, keras.ops.flip(image, axis=2)]))
    model = keras.Model(image, keras.ops.mean(scores, axis=0, keepdims=True))
    with tempfile.TemporaryDirectory() as saved_model_directory:
        # Without a signature the batch size is dynamic, which LiteRT.js rejects.
        signature = [tf.TensorSpec(image.shape, tf.float32)]
        model.export(saved_model_directory, input_signature=signature, verbose=False)
        converter = tf.lite.TFLiteConverter.from_saved_model(saved_model_directory)
        converter.optimizations = [tf.lite.Optimize.DEFAULT]
        converter.target_spec.supported_types = [tf.float16]
        return converter.convert()


def train_classifier() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("photos_directory", type=Path, help="the output of extract_photos.py")
    parser.add_argument("backbone_directory", type=Path, help="nsfwjs's mobilenet_v2_mid")
    parser.add_argument("output_directory", type=Path)
    arguments = parser.parse_args()
    photos_directory: Path = arguments.photos_directory
    keras.utils.set_random_seed(1)

    labels = sorted(path.name for path in (photos_directory / "train").iterdir())
    training_photos = list_photos(photos_directory / "train", labels, oversample=True)
    validation_photos = list_photos(photos_directory / "validation", labels, oversample=False)
    sample_batches = load_batches(training_photos, INPUT_SIZE_PX, augment=False).rebatch(64)
    sample_images, _ = next(sample_batches.as_numpy_iterator())
    backbone = build_backbone(arguments.backbone_directory, sample_images)
    step_count = sum(count for _, count, _ in STAGES) * (len(training_photos) // BATCH_SIZE)
    classifier = build_classifier(backbone, len(labels), step_count)

    for size_px, epoch_count, blank_fraction in STAGES:
        training_batches = load_batches(training_photos, size_px, augment=True)
        classifier.fit(
            add_blank_frames(training_batches, labels, blank_fraction),
            validation_data=load_batches(validation_photos, size_px, augment=False),
            epochs=epoch_count,
            callbacks=[keras.callbacks.ModelCheckpoint(photos_directory / "checkpoint.keras")],
            verbose=2,
        )

    arguments.output_directory.mkdir(parents=True, exist_ok=True)
    (arguments.output_directory / "species.tflite").write_bytes(convert_to_tflite(classifier))
    (arguments.output_directory / "labels.json").write_text(json.dumps(labels, indent=2) + "\n")


if __name__ == "__main__":
    train_classifier()
